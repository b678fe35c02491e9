import X from 'lucide-react-native/icons/x';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/AppText';
import { EntryAnimation } from '../../components/EntryAnimation';
import { MultiTouchButton } from '../../components/MultiTouchButton';
import type { Obstacle } from '../../domain/editing/obstacles';
import { findClearPosition } from '../../domain/editing/placement';
import type { Rect } from '../../domain/geometry';
import { useStoreState } from '../../hooks/useStoreState';
import { FLOATING_SHADOW, MAX_CONTROL_FONT_SCALE, RADII, SPACE } from '../../theme/metrics';
import { usePalette } from '../../theme/ThemeProvider';
import type { EditorStore } from './EditorStore';
import { useAreaActions } from './useAreaActions';

const MENU_SIZE = { width: 188, height: 202 };
const TOOLBAR_OBSTACLE_WEIGHT = 4;

interface Props {
    store: EditorStore;
    bounds: Rect;
    obstacles: readonly Obstacle[];
    toolbarRect: Rect;
}

/** The long-press menu. It is not modal and lies clear of the areas, because a ghost touch can open it. */
export function AreaMenu({ store, bounds, obstacles, toolbarRect }: Props): ReactNode {
    const palette = usePalette();
    const menu = useStoreState(store, state => state.menu);
    const area = useStoreState(store, state => state.draft.areas.find(({ id }) => id === state.menu?.areaId));
    const { getAreaCommands } = useAreaActions(store);
    if (menu === null || area === undefined) {
        return null;
    }
    const { x: left, y: top } = findClearPosition(
        { x: menu.anchor.x - MENU_SIZE.width / 2, y: menu.anchor.y - MENU_SIZE.height / 2 },
        MENU_SIZE,
        bounds,
        [{ rect: toolbarRect, weight: TOOLBAR_OBSTACLE_WEIGHT }, ...obstacles],
    );
    const textProps = { numberOfLines: 1, maxFontSizeMultiplier: MAX_CONTROL_FONT_SCALE, style: styles.text };
    return (
        <EntryAnimation
            role="menu"
            aria-label={`Actions for ${area.name}`}
            style={[styles.menu, { backgroundColor: palette.card, borderColor: palette.strongBorder, left, top }]}>
            <View style={[styles.header, { borderColor: palette.border }]}>
                <AppText {...textProps} variant="captionStrong" color="secondaryText">
                    {area.name}
                </AppText>
                <MultiTouchButton label="Close menu" onPress={() => store.setMenu(null)}>
                    <X color={palette.secondaryText} size={18} />
                </MultiTouchButton>
            </View>
            {getAreaCommands(area).map(({ label, icon: Icon, color, onPress }) => (
                <MultiTouchButton key={label} label={`${label} ${area.name}`} onPress={onPress} style={styles.command}>
                    <Icon color={palette[color]} size={18} />
                    <AppText {...textProps} variant="rowTitle" color={color}>
                        {label}
                    </AppText>
                </MultiTouchButton>
            ))}
        </EntryAnimation>
    );
}

const styles = StyleSheet.create({
    menu: {
        ...MENU_SIZE,
        borderRadius: RADII.card,
        borderWidth: 1,
        boxShadow: FLOATING_SHADOW,
        paddingHorizontal: SPACE.xs,
        position: 'absolute',
    },
    header: {
        alignItems: 'center',
        borderBottomWidth: 1,
        flexDirection: 'row',
        marginBottom: SPACE.xs - 1,
        paddingLeft: SPACE.md,
    },
    command: { flexDirection: 'row', gap: SPACE.md, paddingHorizontal: SPACE.md },
    text: { flex: 1, textAlign: 'left' },
});
