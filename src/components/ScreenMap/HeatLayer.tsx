import { memo, type ReactNode } from 'react';
import { G, Path } from 'react-native-svg';
import type { Point, Rect } from '../../domain/geometry';
import { usePalette } from '../../theme/ThemeProvider';
import { createDotPath, mergePoints } from './mapPaths';

/**
 * Concentric translucent strokes add up to a blur, which an SVG filter would compute in software on Android. A level
 * applies to the cells with at least `minWeight` touches, and its `widths` are multiples of the dot size.
 */
const GLOW_LEVELS = [
    { minWeight: 1, opacity: 0.028, widths: [9, 7.8, 6.7, 5.7, 4.8, 3.9, 3] },
    { minWeight: 3, opacity: 0.06, widths: [7, 5.8, 4.7, 3.7] },
    { minWeight: 7, opacity: 0.09, widths: [5.4, 4.2, 3] },
];
/** In multiples of the dot size. */
const DOT_CELL_SIZE = 1.5;
const GLOW_CELL_SIZE = 3;
/** Bounds the drawing time, since each glow point is stroked several times. */
const MAX_GLOW_POINT_COUNT = 500;

interface Props extends Rect {
    /** Fractions of the rectangle. */
    touches: readonly Point[];
    dotSize: number;
}

/** Draws any number of touches with a fixed number of paths: dots over a glow that brightens where touches repeat. */
export const HeatLayer = memo(({ touches, dotSize, ...usableRect }: Props): ReactNode => {
    const palette = usePalette();
    const dots = mergePoints(touches, usableRect, dotSize * DOT_CELL_SIZE);
    const glowPoints = mergePoints(dots, usableRect, dotSize * GLOW_CELL_SIZE)
        .sort((first, second) => second.weight - first.weight)
        .slice(0, MAX_GLOW_POINT_COUNT);
    return (
        <G stroke={palette.touch} strokeLinecap="round" fill="none">
            {GLOW_LEVELS.flatMap(({ minWeight, opacity, widths }) => {
                const levelPoints = glowPoints.filter(point => point.weight >= minWeight);
                const path = createDotPath(levelPoints, usableRect);
                return widths.map(width => (
                    <Path
                        key={`${minWeight}:${width}`}
                        d={path}
                        strokeWidth={dotSize * width}
                        strokeOpacity={opacity}
                    />
                ));
            })}
            <Path d={createDotPath(dots, usableRect)} strokeWidth={dotSize} strokeOpacity={0.9} />
        </G>
    );
});
