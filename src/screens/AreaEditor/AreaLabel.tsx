import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/AppText';
import type { Rect, Size } from '../../domain/geometry';
import { MAX_CONTROL_FONT_SCALE, RADII, SPACE } from '../../theme/metrics';
import type { ColorRole } from '../../theme/palette';
import { usePalette } from '../../theme/ThemeProvider';

const LABEL_HEIGHT = 24;
const MIN_PLAIN_LABEL_WIDTH = 72;

interface Props {
    /** The area with its handles. */
    bounds: Rect;
    regionSize: Size;
    name: string;
    detail: string | null;
    /** Fills the label of a selected or drawn area. */
    highlight: ColorRole | null;
}

/** Above the area if there is room, else below it, else inside its lower end. */
function getLabelTop({ y, height }: Rect, regionSize: Size, gap: number): number {
    if (y >= LABEL_HEIGHT + gap) {
        return y - LABEL_HEIGHT - gap;
    }
    const bottom = y + height;
    return bottom + gap + LABEL_HEIGHT <= regionSize.height ? bottom + gap : bottom - LABEL_HEIGHT - 2 * SPACE.xxl;
}

/** The label starts at the area's side that is nearer to a screen edge and extends toward the middle. */
export function AreaLabel({ bounds, regionSize, name, detail, highlight }: Props): ReactNode {
    const palette = usePalette();
    const rightDistance = regionSize.width - bounds.x - bounds.width;
    const isRightAligned = rightDistance < bounds.x;
    const top = getLabelTop(bounds, regionSize, highlight === null ? SPACE.xs : SPACE.md);
    const placement = isRightAligned
        ? [styles.rightAligned, { top, right: Math.max(rightDistance, SPACE.xs) }]
        : { top, left: Math.max(bounds.x, SPACE.xs) };
    const colors = { backgroundColor: palette[highlight ?? 'raised'], borderColor: palette[highlight ?? 'border'] };
    const textProps = {
        variant: highlight === null ? 'small' : 'captionStrong',
        color: highlight === null ? 'text' : 'onAccent',
        numberOfLines: 1,
        maxFontSizeMultiplier: MAX_CONTROL_FONT_SCALE,
    } as const;
    // A narrow limit keeps the labels of neighboring areas apart.
    const maxWidth = highlight === null ? Math.max(bounds.width, MIN_PLAIN_LABEL_WIDTH) + SPACE.xxl : undefined;
    return (
        <View aria-hidden style={[styles.row, placement]}>
            <View style={[styles.label, colors, detail === null && { maxWidth }]}>
                <AppText {...textProps} style={styles.name}>
                    {name}
                </AppText>
                {detail !== null && <AppText {...textProps}>{` · ${detail}`}</AppText>}
            </View>
        </View>
    );
}

const styles = StyleSheet.create({
    row: { flexDirection: 'row', left: SPACE.xs, pointerEvents: 'none', position: 'absolute', right: SPACE.xs },
    rightAligned: { justifyContent: 'flex-end' },
    label: {
        alignItems: 'center',
        borderRadius: RADII.badge,
        borderWidth: 1,
        flexDirection: 'row',
        flexShrink: 1,
        minHeight: LABEL_HEIGHT,
        paddingHorizontal: SPACE.sm - 1,
    },
    name: { flexShrink: 1 },
});
