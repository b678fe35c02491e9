import { memo, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Path } from 'react-native-svg';
import { type DisplayGeometry, getDisplaySize, getUsableRect } from '../../domain/displayGeometry';
import { normalizeRect, type Point, scaleRect } from '../../domain/geometry';
import { usePalette } from '../../theme/ThemeProvider';
import { HeatLayer } from './HeatLayer';
import { createGridPath, createHatchPath } from './mapPaths';
import { type MapMark, MarkLayer } from './MarkLayer';

const GRID_SPACING = 24;

const VARIANTS = {
    /** A small phone with a bezel. */
    thumbnail: { hatchSpacing: 6, dotSize: 2 },
    /** A work surface with a dot grid. */
    canvas: { hatchSpacing: 12, dotSize: 3.5 },
    /** Touches and marks only, over the parent's background. */
    bare: { hatchSpacing: null, dotSize: 3.5 },
};

interface Props {
    geometry: DisplayGeometry;
    /** The drawn height of the whole display in dp; the width follows from its aspect ratio. */
    height: number;
    variant?: keyof typeof VARIANTS;
    marks?: readonly MapMark[];
    /** Fractions of the usable region. */
    touches?: readonly Point[];
    /** The map in words. Without it the map is decorative. */
    description?: string;
}

/** The display at its real aspect ratio, with the bars and cutout hatched. It takes no touches. */
export const ScreenMap = memo((props: Props): ReactNode => {
    const { geometry, height, variant = 'thumbnail', marks = [], touches = [], description } = props;
    const palette = usePalette();
    const { hatchSpacing, dotSize } = VARIANTS[variant];
    const displaySize = getDisplaySize(geometry);
    const mapSize = { width: (displaySize.width * height) / displaySize.height, height };
    const usableRect = scaleRect(normalizeRect(getUsableRect(geometry), displaySize), mapSize);
    const bezel = { borderColor: palette.strongBorder, borderRadius: Math.min(height / 16, 16) };
    return (
        <View
            role="img"
            accessible={description !== undefined}
            aria-hidden={description === undefined}
            aria-label={description}
            style={[
                styles.map,
                variant !== 'bare' && { backgroundColor: palette.page },
                variant === 'thumbnail' && [styles.bezel, bezel],
            ]}>
            <Svg {...mapSize}>
                {hatchSpacing !== null && (
                    <Path d={createHatchPath(mapSize, usableRect, hatchSpacing)} stroke={palette.strongBorder} />
                )}
                {variant === 'canvas' && (
                    <Path
                        d={createGridPath(usableRect, GRID_SPACING)}
                        stroke={palette.strongBorder}
                        strokeWidth={1.5}
                        strokeDasharray={[1.5, GRID_SPACING - 1.5]}
                    />
                )}
                {touches.length > 0 && <HeatLayer {...usableRect} touches={touches} dotSize={dotSize} />}
                <MarkLayer marks={marks} usableRect={usableRect} />
            </Svg>
        </View>
    );
});

const styles = StyleSheet.create({
    map: { pointerEvents: 'none' },
    bezel: { borderWidth: 2, overflow: 'hidden' },
});
