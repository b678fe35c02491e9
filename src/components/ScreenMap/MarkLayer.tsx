import type { ReactNode } from 'react';
import { Circle, G, Rect as SvgRect, Text as SvgText } from 'react-native-svg';
import { clampNumber, type Point, type Rect, scaleRect } from '../../domain/geometry';
import { usePalette } from '../../theme/ThemeProvider';
import { FONT_FAMILIES } from '../../theme/typography';

const BADGE_RADIUS = 7;

export interface MapMark {
    /** Fractions of the usable region. */
    rect: Rect;
    kind: 'area' | 'disabledArea' | 'suggestion';
    /** Matches the item's number in the list beside the map. */
    number?: number;
}

/** A suggestion's badge lies beside it, on the side with more room, so that its touches stay visible. */
function getBadgeCenter(rect: Rect, kind: MapMark['kind'], bounds: Rect): Point {
    const centerX = rect.x + rect.width / 2;
    const sideOffset = (rect.width / 2 + BADGE_RADIUS + 4) * (centerX < bounds.width / 2 ? 1 : -1);
    const margin = BADGE_RADIUS + 2;
    return {
        x: clampNumber(kind === 'suggestion' ? centerX + sideOffset : centerX, margin, bounds.width - margin),
        y: clampNumber(rect.y + rect.height / 2, BADGE_RADIUS, bounds.height - BADGE_RADIUS),
    };
}

export function MarkLayer({ marks, usableRect }: { marks: readonly MapMark[]; usableRect: Rect }): ReactNode {
    const palette = usePalette();
    return marks.map(({ rect: fractions, kind, number }, index) => {
        const rect = scaleRect(fractions, usableRect);
        const color = kind === 'disabledArea' ? palette.secondaryText : palette.accent;
        const badge = getBadgeCenter(rect, kind, usableRect);
        return (
            <G key={index} transform={`translate(${usableRect.x} ${usableRect.y})`}>
                <SvgRect
                    {...rect}
                    rx={2}
                    fill={color}
                    fillOpacity={kind === 'area' ? 0.28 : 0.08}
                    stroke={color}
                    strokeWidth={1.25}
                    strokeDasharray={kind === 'area' ? undefined : '4 3'}
                />
                {number !== undefined && (
                    <>
                        <Circle cx={badge.x} cy={badge.y} r={BADGE_RADIUS} fill={color} />
                        <SvgText
                            x={badge.x}
                            y={badge.y + 3.2}
                            fill={palette.onAccent}
                            fontFamily={FONT_FAMILIES.bold}
                            fontSize={9}
                            textAnchor="middle">
                            {String(number)}
                        </SvgText>
                    </>
                )}
            </G>
        );
    });
}
