import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle } from 'react-native-svg';
import { AppText } from '../../components/AppText';
import { formatTimer, formatTouchCount } from '../../domain/formatting';
import { MAX_CONTROL_FONT_SCALE } from '../../theme/metrics';
import { usePalette } from '../../theme/ThemeProvider';

const DIAMETER = 244;
const STROKE_WIDTH = 6;
const CENTER = DIAMETER / 2;
const RADIUS = CENTER - STROKE_WIDTH / 2;
const CIRCUMFERENCE = 2 * Math.PI * RADIUS;

interface Props {
    remainingSec: number;
    durationSec: number;
    touchCount: number;
    /** Offered as a screen reader action only, which no ghost touch can trigger. */
    onStop: () => void;
}

export function CountdownDial({ remainingSec, durationSec, touchCount, onStop }: Props): ReactNode {
    const palette = usePalette();
    const circle = { cx: CENTER, cy: CENTER, r: RADIUS, fill: 'none', strokeWidth: STROKE_WIDTH };
    return (
        <View
            accessible
            role="timer"
            accessibilityHint="Use the Stop run action or press a volume button to stop."
            accessibilityActions={[{ name: 'stop', label: 'Stop run' }]}
            onAccessibilityAction={onStop}
            style={styles.dial}>
            <View style={StyleSheet.absoluteFill}>
                <Svg width={DIAMETER} height={DIAMETER}>
                    <Circle {...circle} stroke={palette.raised} />
                    <Circle
                        {...circle}
                        stroke={palette.accent}
                        strokeLinecap="round"
                        strokeDasharray={[(CIRCUMFERENCE * remainingSec) / durationSec, CIRCUMFERENCE]}
                        transform={`rotate(-90 ${CENTER} ${CENTER})`}
                    />
                </Svg>
            </View>
            <AppText variant="timer" maxFontSizeMultiplier={1}>
                {formatTimer(remainingSec)}
            </AppText>
            <AppText color="secondaryText" maxFontSizeMultiplier={MAX_CONTROL_FONT_SCALE} style={styles.count}>
                {`${formatTouchCount(touchCount)} so far`}
            </AppText>
        </View>
    );
}

const styles = StyleSheet.create({
    dial: { alignItems: 'center', height: DIAMETER, justifyContent: 'center', width: DIAMETER },
    count: { fontVariant: ['tabular-nums'] },
});
