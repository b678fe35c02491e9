import type { LucideIcon } from 'lucide-react-native';
import Minus from 'lucide-react-native/icons/minus';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { TouchableRipple } from 'react-native-paper';
import { DISABLED_OPACITY, MAX_CONTROL_FONT_SCALE, MIN_TOUCH_TARGET, RADII } from '../theme/metrics';
import { usePalette } from '../theme/ThemeProvider';
import { AppText } from './AppText';

interface Props {
    /** Names the buttons: "Decrease <name>" and "Increase <name>". */
    name: string;
    valueText: string;
    canDecrease: boolean;
    canIncrease: boolean;
    onStep: (direction: -1 | 1) => void;
}

export function StepControl({ name, valueText, canDecrease, canIncrease, onStep }: Props): ReactNode {
    const palette = usePalette();

    function renderButton(Icon: LucideIcon, verb: string, direction: -1 | 1, isEnabled: boolean): ReactNode {
        return (
            <TouchableRipple
                borderless
                role="button"
                aria-label={`${verb} ${name}`}
                disabled={!isEnabled}
                onPress={() => onStep(direction)}
                style={[styles.button, !isEnabled && styles.disabled]}>
                <Icon color={palette.text} size={18} />
            </TouchableRipple>
        );
    }

    return (
        <View style={[styles.control, { backgroundColor: palette.raised }]}>
            {renderButton(Minus, 'Decrease', -1, canDecrease)}
            <AppText
                variant="button"
                isCentered
                aria-live="polite"
                maxFontSizeMultiplier={MAX_CONTROL_FONT_SCALE}
                style={styles.value}>
                {valueText}
            </AppText>
            {renderButton(Plus, 'Increase', 1, canIncrease)}
        </View>
    );
}

const styles = StyleSheet.create({
    control: { alignItems: 'center', borderRadius: RADII.control, flexDirection: 'row' },
    button: {
        alignItems: 'center',
        borderRadius: RADII.control,
        height: MIN_TOUCH_TARGET,
        justifyContent: 'center',
        width: MIN_TOUCH_TARGET,
    },
    disabled: { opacity: DISABLED_OPACITY },
    value: { flexGrow: 1, minWidth: 56 },
});
