import type { LucideIcon } from 'lucide-react-native';
import Columns3 from 'lucide-react-native/icons/columns-3';
import PanelBottom from 'lucide-react-native/icons/panel-bottom';
import PanelLeft from 'lucide-react-native/icons/panel-left';
import PanelRight from 'lucide-react-native/icons/panel-right';
import PanelTop from 'lucide-react-native/icons/panel-top';
import Rows3 from 'lucide-react-native/icons/rows-3';
import SquareSquare from 'lucide-react-native/icons/square-square';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { getPresetRect, type Preset } from '../../domain/editing/presets';
import type { Size } from '../../domain/geometry';
import { SPACE } from '../../theme/metrics';
import { usePalette } from '../../theme/ThemeProvider';
import type { EditorStore } from './EditorStore';
import { ToolButton } from './ToolbarButtons';
import { useAreaActions } from './useAreaActions';

const PRESET_ROWS: { preset: Preset; label: string; icon: LucideIcon }[][] = [
    [
        { preset: 'leftEdge', label: 'Left edge', icon: PanelLeft },
        { preset: 'box', label: 'Centered box', icon: SquareSquare },
        { preset: 'rightEdge', label: 'Right edge', icon: PanelRight },
    ],
    [
        { preset: 'topEdge', label: 'Top edge', icon: PanelTop },
        { preset: 'bottomEdge', label: 'Bottom edge', icon: PanelBottom },
    ],
    [
        { preset: 'row', label: 'Full row', icon: Rows3 },
        { preset: 'column', label: 'Full column', icon: Columns3 },
    ],
];

export function AddSection({ store, usableSize }: { store: EditorStore; usableSize: Size }): ReactNode {
    const palette = usePalette();
    const { addArea } = useAreaActions(store);

    function addPreset(preset: Preset): void {
        addArea(getPresetRect(preset, usableSize));
        store.setSection(null);
    }

    return PRESET_ROWS.map((row, rowIndex) => (
        <View key={rowIndex} style={styles.row}>
            {row.map(({ preset, label, icon }) => (
                <ToolButton
                    key={preset}
                    label={label}
                    icon={icon}
                    onPress={() => addPreset(preset)}
                    style={[styles.preset, { backgroundColor: palette.raised }]}
                />
            ))}
        </View>
    ));
}

const styles = StyleSheet.create({
    row: { flexDirection: 'row', gap: SPACE.sm - 2 },
    preset: { paddingVertical: SPACE.xs },
});
