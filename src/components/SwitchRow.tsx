import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Switch } from 'react-native-paper';
import { useHaptics } from '../theme/haptics';
import { FIXED_COLORS } from '../theme/palette';
import { usePalette } from '../theme/ThemeProvider';
import { Row, type RowProps } from './Row';

const TRANSPARENT_TRACK = { false: 'transparent', true: 'transparent' };

interface Props extends Pick<RowProps, 'icon' | 'tone' | 'title' | 'description' | 'accessibilityHint'> {
    isChecked: boolean;
    onChange: (isChecked: boolean) => void;
}

/** The whole row is the switch, so it still works when the end of the row lies under a faulty patch. */
export function SwitchRow({ isChecked, onChange, ...rowProps }: Props): ReactNode {
    const palette = usePalette();
    const performHaptic = useHaptics();
    const trackColor = isChecked ? palette.accent : palette.strongBorder;
    return (
        <Row
            {...rowProps}
            role="switch"
            aria-checked={isChecked}
            onPress={() => {
                performHaptic('toggle');
                onChange(!isChecked);
            }}
            indicator={
                <View aria-hidden style={[styles.track, { backgroundColor: trackColor }]}>
                    <Switch
                        value={isChecked}
                        color={FIXED_COLORS.white}
                        thumbColor={FIXED_COLORS.white}
                        trackColor={TRANSPARENT_TRACK}
                    />
                </View>
            }
        />
    );
}

const styles = StyleSheet.create({
    track: {
        alignItems: 'center',
        borderRadius: 14,
        height: 28,
        justifyContent: 'center',
        pointerEvents: 'none',
        width: 48,
    },
});
