import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/AppText';
import { getLabelPlacement, HANDLE_CLEARANCE_DP, LABEL_HEIGHT_DP } from '../../domain/editing/labelPlacement';
import type { Rect, Size } from '../../domain/geometry';
import { MAX_CONTROL_FONT_SCALE, RADII, SPACE } from '../../theme/metrics';
import type { ColorRole } from '../../theme/palette';
import { usePalette } from '../../theme/ThemeProvider';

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

export function AreaLabel({ bounds, regionSize, name, detail, highlight }: Props): ReactNode {
    const palette = usePalette();
    const rightDistance = regionSize.width - bounds.x - bounds.width;
    const gap = highlight === null ? SPACE.xs : HANDLE_CLEARANCE_DP;
    const { top, isRightAligned } = getLabelPlacement(bounds, regionSize, gap);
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
                {detail !== null && <AppText {...textProps}>{`· ${detail}`}</AppText>}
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
        gap: SPACE.xs,
        minHeight: LABEL_HEIGHT_DP,
        paddingHorizontal: SPACE.sm - 1,
    },
    name: { flexShrink: 1 },
});
