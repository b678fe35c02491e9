import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { TouchableRipple } from 'react-native-paper';
import { useHaptics } from '../theme/haptics';
import { DISABLED_OPACITY, MAX_CONTROL_FONT_SCALE, MIN_TOUCH_TARGET, RADII } from '../theme/metrics';
import type { ColorRole } from '../theme/palette';
import { usePalette } from '../theme/ThemeProvider';
import { AppText } from './AppText';

const TRACK_PADDING = 3;

interface Segment<Value> {
    value: Value;
    label: string;
    /** Fills the segment while it is selected. */
    fill?: 'accent' | 'warning';
    /** Dims the label. The segment still reports presses, so that the caller can explain why it is unavailable. */
    isUnavailable?: boolean;
}

interface Props<Value> {
    /** The group's name for screen readers. */
    label: string;
    segments: readonly Segment<Value>[];
    selectedValue: Value;
    onSelect: (value: Value) => void;
}

export function SegmentedControl<Value>({ label, segments, selectedValue, onSelect }: Props<Value>): ReactNode {
    const palette = usePalette();
    const performHaptic = useHaptics();

    function renderSegment({ value, label: segmentLabel, fill, isUnavailable }: Segment<Value>): ReactNode {
        const isSelected = value === selectedValue;
        const selectedLabelColor: ColorRole = fill ? 'onAccent' : 'text';
        const selectedColors = {
            backgroundColor: palette[fill ?? 'card'],
            borderColor: palette[fill ?? 'strongBorder'],
        };
        return (
            <TouchableRipple
                key={segmentLabel}
                borderless
                role="radio"
                aria-checked={isSelected}
                hitSlop={{ top: TRACK_PADDING, bottom: TRACK_PADDING }}
                onPress={() => {
                    if (!isSelected) {
                        performHaptic('toggle');
                        onSelect(value);
                    }
                }}
                style={[styles.segment, isSelected && selectedColors]}>
                <AppText
                    variant={isSelected ? 'button' : 'rowTitle'}
                    color={isSelected ? selectedLabelColor : 'secondaryText'}
                    isCentered
                    maxFontSizeMultiplier={MAX_CONTROL_FONT_SCALE}
                    style={isUnavailable && styles.unavailable}>
                    {segmentLabel}
                </AppText>
            </TouchableRipple>
        );
    }

    return (
        <View role="radiogroup" aria-label={label} style={[styles.track, { backgroundColor: palette.raised }]}>
            {segments.map(renderSegment)}
        </View>
    );
}

const styles = StyleSheet.create({
    track: { borderRadius: RADII.control, flexDirection: 'row', padding: TRACK_PADDING },
    segment: {
        borderColor: 'transparent',
        borderRadius: RADII.control - 2,
        borderWidth: 1,
        flex: 1,
        justifyContent: 'center',
        minHeight: MIN_TOUCH_TARGET - 2 * TRACK_PADDING,
    },
    unavailable: { opacity: DISABLED_OPACITY },
});
