import { memo, type ReactNode } from 'react';
import { G, Path } from 'react-native-svg';
import type { Point, Rect } from '../../domain/geometry';
import { usePalette } from '../../theme/ThemeProvider';
import { createDotPath } from './mapPaths';

interface Props extends Rect {
    /** Fractions of the rectangle. */
    touches: readonly Point[];
    dotSize: number;
}

/** Draws any number of touches with five paths: a soft halo, a glow where touches repeat, and the dots. */
export const HeatLayer = memo(({ touches, dotSize, ...usableRect }: Props): ReactNode => {
    const palette = usePalette();
    const haloPath = createDotPath(touches, usableRect, dotSize * 1.5, 1);
    return (
        <G stroke={palette.touch} strokeLinecap="round" fill="none">
            <Path d={haloPath} strokeWidth={dotSize * 7} strokeOpacity={0.05} />
            <Path d={haloPath} strokeWidth={dotSize * 5} strokeOpacity={0.08} />
            <Path d={haloPath} strokeWidth={dotSize * 3} strokeOpacity={0.12} />
            <Path
                d={createDotPath(touches, usableRect, dotSize * 2, 4)}
                strokeWidth={dotSize * 3}
                strokeOpacity={0.3}
            />
            <Path d={createDotPath(touches, usableRect, dotSize, 1)} strokeWidth={dotSize} strokeOpacity={0.9} />
        </G>
    );
});
