import type { ReactNode } from 'react';
import Svg, { Path, Rect } from 'react-native-svg';
import { FIXED_COLORS } from '../theme/palette';

const GHOST_PATH = 'M20 31a12 12 0 0 1 24 0v14l-4-3.2-4 3.2-4-3.2-4 3.2-4-3.2-4 3.2z';
const EYES_PATH = 'M25 31q2.25 2.5 4.5 0M34.5 31q2.25 2.5 4.5 0';

/** The app's mark: a sleeping ghost inside a dashed square. */
export function AppMark({ size }: { size: number }): ReactNode {
    return (
        <Svg width={size} height={size} viewBox="0 0 64 64">
            <Rect width={64} height={64} rx={16} fill={FIXED_COLORS.brand} />
            <Rect
                x={11}
                y={11}
                width={42}
                height={42}
                rx={8}
                fill="none"
                stroke={FIXED_COLORS.white}
                strokeOpacity={0.6}
                strokeWidth={2}
                strokeDasharray="5.5 4.14"
                strokeLinecap="round"
            />
            <Path d={GHOST_PATH} fill={FIXED_COLORS.white} />
            <Path d={EYES_PATH} fill="none" stroke={FIXED_COLORS.brand} strokeWidth={1.8} strokeLinecap="round" />
        </Svg>
    );
}
