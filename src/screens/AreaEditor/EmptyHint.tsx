import SquareDashedMousePointer from 'lucide-react-native/icons/square-dashed-mouse-pointer';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/AppText';
import { IconSquare } from '../../components/IconSquare';
import type { Rect } from '../../domain/geometry';
import { MAX_CONTROL_FONT_SCALE, RADII, SPACE } from '../../theme/metrics';
import { applyOpacity } from '../../theme/palette';
import { usePalette } from '../../theme/ThemeProvider';

/** Centered in the larger part of `bounds` that `toolbarRect` leaves free. */
export function EmptyHint({ bounds, toolbarRect }: { bounds: Rect; toolbarRect: Rect }): ReactNode {
    const palette = usePalette();
    const toolbarBottom = toolbarRect.y + toolbarRect.height;
    const above = { top: bounds.y, height: toolbarRect.y - bounds.y };
    const below = { top: toolbarBottom, height: bounds.y + bounds.height - toolbarBottom };
    const colors = { backgroundColor: applyOpacity(palette.page, 0.85), borderColor: palette.strongBorder };
    return (
        <View style={[styles.anchor, above.height > below.height ? above : below]}>
            <View style={[styles.hint, colors]}>
                <IconSquare icon={SquareDashedMousePointer} tone="accent" size={40} />
                <AppText variant="heading" isCentered maxFontSizeMultiplier={MAX_CONTROL_FONT_SCALE}>
                    Drag over the faulty patch
                </AppText>
                <AppText
                    variant="caption"
                    color="secondaryText"
                    isCentered
                    maxFontSizeMultiplier={MAX_CONTROL_FONT_SCALE}>
                    Draw right where the ghost touches happen. If that part ignores your finger, use Add.
                </AppText>
            </View>
        </View>
    );
}

const styles = StyleSheet.create({
    anchor: {
        alignItems: 'center',
        justifyContent: 'center',
        left: 0,
        pointerEvents: 'none',
        position: 'absolute',
        right: 0,
    },
    hint: {
        alignItems: 'center',
        borderRadius: RADII.card,
        borderStyle: 'dashed',
        borderWidth: 1.5,
        gap: SPACE.sm,
        maxWidth: 280,
        padding: SPACE.xl,
    },
});
