import type { ReactNode } from 'react';
import Svg, { Path, Rect } from 'react-native-svg';
import type { Appearance } from '../../domain/settings';
import { FIXED_COLORS, LIGHT_PALETTE } from '../../theme/palette';

const AREA_RECT = { x: 46, y: 12, width: 42, height: 46 };

/** An area over another app's text. That app is light in both themes, so that the black tint shows. */
export function AppearancePreview({
    appearance,
    tintOpacity,
}: {
    appearance: Appearance;
    tintOpacity: number;
}): ReactNode {
    return (
        <Svg width="100%" height={70} viewBox="0 0 100 70">
            <Path
                d="M14 18h44M14 35h34M14 52h50"
                stroke={LIGHT_PALETTE.strongBorder}
                strokeWidth={7}
                strokeLinecap="round"
            />
            {appearance === 'tint' && <Rect {...AREA_RECT} fill={FIXED_COLORS.black} fillOpacity={tintOpacity} />}
            {appearance === 'outline' && (
                <Rect {...AREA_RECT} fill="none" stroke={LIGHT_PALETTE.accent} strokeWidth={2} strokeDasharray="5 3" />
            )}
        </Svg>
    );
}
