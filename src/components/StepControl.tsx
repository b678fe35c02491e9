import Minus from 'lucide-react-native/icons/minus';
import Plus from 'lucide-react-native/icons/plus';
import { type ReactNode, useEffect, useEffectEvent, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { MAX_CONTROL_FONT_SCALE, MAX_NARROW_FONT_SCALE, MIN_TOUCH_TARGET, RADII } from '../theme/metrics';
import { usePalette } from '../theme/ThemeProvider';
import { AppText } from './AppText';
import { MultiTouchButton } from './MultiTouchButton';

const REPEAT_DELAY_MS = 400;
const REPEAT_INTERVAL_MS = 70;
const NARROW_BUTTON_WIDTH = 40;

type Direction = -1 | 1;

interface Props {
    /** Names the buttons: "Decrease <name>" and "Increase <name>". */
    name: string;
    /** Shown above the value. A captioned control is narrower, so that two fit in a row. */
    caption?: string;
    valueText: string;
    canDecrease: boolean;
    canIncrease: boolean;
    repeatsWhileHeld?: boolean;
    /** `repeatCount` is 0 for a tap and for the first step of a hold. */
    onStep: (direction: Direction, repeatCount: number) => void;
}

function StepButton({ direction, ...control }: Props & { direction: Direction }): ReactNode {
    const palette = usePalette();
    const [isHeld, setIsHeld] = useState(false);
    const isEnabled = direction === 1 ? control.canIncrease : control.canDecrease;
    const isNarrow = control.caption !== undefined;
    const Icon = direction === 1 ? Plus : Minus;
    const emitStep = useEffectEvent((repeatCount: number) => control.onStep(direction, repeatCount));

    // A button that reaches its limit while held gets no release event.
    if (isHeld && !isEnabled) {
        setIsHeld(false);
    }

    useEffect(() => {
        if (!isHeld) {
            return undefined;
        }
        let repeatCount = 0;
        emitStep(repeatCount);
        const timer = setInterval(() => emitStep(++repeatCount), REPEAT_INTERVAL_MS);
        return () => clearInterval(timer);
    }, [isHeld]);

    return (
        <MultiTouchButton
            label={`${direction === 1 ? 'Increase' : 'Decrease'} ${control.name}`}
            isDisabled={!isEnabled}
            delayLongPress={REPEAT_DELAY_MS}
            hitSlop={isNarrow ? (MIN_TOUCH_TARGET - NARROW_BUTTON_WIDTH) / 2 : 0}
            onPress={() => isEnabled && control.onStep(direction, 0)}
            onLongPress={control.repeatsWhileHeld ? () => setIsHeld(true) : undefined}
            onPressOut={() => setIsHeld(false)}
            style={isNarrow && styles.narrowButton}>
            <Icon color={palette.text} size={18} />
        </MultiTouchButton>
    );
}

export function StepControl(props: Props): ReactNode {
    const { name, caption, valueText } = props;
    const palette = usePalette();
    const maxFontSizeMultiplier = caption === undefined ? MAX_CONTROL_FONT_SCALE : MAX_NARROW_FONT_SCALE;
    const textProps = { numberOfLines: 1, adjustsFontSizeToFit: true, maxFontSizeMultiplier };
    return (
        <View style={[styles.control, { backgroundColor: palette.raised }]}>
            <StepButton {...props} direction={-1} />
            <View
                accessible
                aria-label={`${name} ${valueText}`}
                aria-live="polite"
                style={caption === undefined ? styles.value : styles.captionedValue}>
                {caption !== undefined && (
                    <AppText {...textProps} variant="small" color="secondaryText" isCentered>
                        {caption}
                    </AppText>
                )}
                <AppText {...textProps} variant="button" isCentered>
                    {valueText}
                </AppText>
            </View>
            <StepButton {...props} direction={1} />
        </View>
    );
}

const styles = StyleSheet.create({
    control: { alignItems: 'center', borderRadius: RADII.control, flexDirection: 'row' },
    narrowButton: { minWidth: NARROW_BUTTON_WIDTH },
    value: { flexGrow: 1, minWidth: 56 },
    captionedValue: { flex: 1 },
});
