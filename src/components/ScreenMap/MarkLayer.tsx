import type { ReactNode } from 'react';
import { Circle, G, Rect as SvgRect, Text as SvgText } from 'react-native-svg';
import { clampNumber, getRectCenter, type Point, type Rect, scaleRect } from '../../domain/geometry';
import { usePalette } from '../../theme/ThemeProvider';
import { FONT_FAMILIES } from '../../theme/typography';

const BADGE_RADIUS = 7;
/** Suggestions whose centers are this close, as a fraction of the height, have their badges above or below. */
const MAX_ROW_OFFSET = 0.05;

export interface MapMark {
    /** Fractions of the usable region. */
    rect: Rect;
    kind: 'area' | 'disabledArea' | 'suggestion';
    /** Matches the item's number in the list beside the map. */
    number?: number;
}

/** Returns the signed distance from the center of an interval to a badge beside it, on the side with more room. */
function getBadgeOffset(center: number, length: number, limit: number): number {
    return (length / 2 + BADGE_RADIUS + 4) * (center < limit / 2 ? 1 : -1);
}

/** A suggestion's badge lies beside it, so that its touches stay visible. */
function getBadgeCenter(rect: Rect, kind: MapMark['kind'], bounds: Rect, hasRowNeighbor: boolean): Point {
    let { x, y } = getRectCenter(rect);
    if (kind === 'suggestion' && (hasRowNeighbor || rect.width > bounds.width / 2)) {
        y += getBadgeOffset(y, rect.height, bounds.height);
    } else if (kind === 'suggestion') {
        x += getBadgeOffset(x, rect.width, bounds.width);
    }
    const margin = BADGE_RADIUS + 2;
    return {
        x: clampNumber(x, margin, bounds.width - margin),
        y: clampNumber(y, BADGE_RADIUS, bounds.height - BADGE_RADIUS),
    };
}

export function MarkLayer({ marks, usableRect }: { marks: readonly MapMark[]; usableRect: Rect }): ReactNode {
    const palette = usePalette();
    return marks.map(({ rect: fractions, kind, number }, index) => {
        const rect = scaleRect(fractions, usableRect);
        const color = kind === 'disabledArea' ? palette.secondaryText : palette.accent;
        const centerY = getRectCenter(fractions).y;
        const hasRowNeighbor = marks.some(
            (other, otherIndex) =>
                otherIndex !== index &&
                other.kind === 'suggestion' &&
                Math.abs(getRectCenter(other.rect).y - centerY) < MAX_ROW_OFFSET,
        );
        const badge = getBadgeCenter(rect, kind, usableRect, hasRowNeighbor);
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
