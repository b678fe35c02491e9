import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { RADII } from '../theme/metrics';
import { getToneColors, type Tone } from '../theme/palette';
import { usePalette } from '../theme/ThemeProvider';
import { AppText } from './AppText';

interface Props {
    /** An icon, or the number that the item has on a map. */
    icon: LucideIcon | number;
    tone?: Tone;
    size?: number;
}

export function IconSquare({ icon: Icon, tone = 'neutral', size = 32 }: Props): ReactNode {
    const { foreground, background } = getToneColors(usePalette(), tone);
    return (
        <View aria-hidden style={[styles.square, { backgroundColor: background, height: size, width: size }]}>
            {typeof Icon === 'number' ? (
                <AppText variant="captionStrong" maxFontSizeMultiplier={1.3} style={{ color: foreground }}>
                    {Icon}
                </AppText>
            ) : (
                <Icon color={foreground} size={size / 2 + 1} />
            )}
        </View>
    );
}

const styles = StyleSheet.create({
    square: { alignItems: 'center', borderRadius: RADII.control, justifyContent: 'center' },
});
