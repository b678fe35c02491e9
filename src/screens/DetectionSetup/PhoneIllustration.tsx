import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle, G, Rect } from 'react-native-svg';
import { usePalette } from '../../theme/ThemeProvider';

/** Lays the upright phone flat, seen from above at an angle. */
const ISOMETRIC_TRANSFORM = 'matrix(0.87 -0.4 0.87 0.55 0 0)';
const PHONE_BODY = { x: -44, y: -70, width: 88, height: 140, rx: 13 };

/** A phone that lies flat while a ghost touch ripples on it. */
export function PhoneIllustration(): ReactNode {
    const palette = usePalette();
    return (
        <View aria-hidden style={styles.frame}>
            <Svg width={190} height={112} viewBox="-102 -56 204 120">
                <G transform={`translate(0 7) ${ISOMETRIC_TRANSFORM}`}>
                    <Rect {...PHONE_BODY} fill={palette.border} stroke={palette.border} strokeWidth={2} />
                </G>
                <G transform={ISOMETRIC_TRANSFORM}>
                    <Rect {...PHONE_BODY} fill={palette.page} stroke={palette.strongBorder} strokeWidth={2} />
                    <G transform="translate(8 -22)" fill="none" stroke={palette.touch} strokeWidth={1.75}>
                        <Circle r={28} strokeOpacity={0.3} />
                        <Circle r={18} strokeOpacity={0.65} />
                        <Circle r={7} fill={palette.touch} />
                    </G>
                </G>
            </Svg>
        </View>
    );
}

const styles = StyleSheet.create({
    frame: { alignItems: 'center' },
});
