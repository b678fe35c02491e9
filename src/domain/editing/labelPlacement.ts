import type { Rect, Size } from '../geometry';

export const LABEL_HEIGHT_DP = 24;
/** Clears the handles of a selected area. */
export const HANDLE_CLEARANCE_DP = 12;
/** Clears the bottom handles and leaves room for a strip on the bottom edge. */
const INSIDE_OFFSET_DP = 56;

/**
 * Places the label of `bounds` above it, else below it, else inside its lower end. The label starts at the side that is
 * nearer to a screen edge and extends toward the middle.
 */
export function getLabelPlacement(
    bounds: Rect,
    regionSize: Size,
    gap: number,
): { top: number; isRightAligned: boolean } {
    const isRightAligned = regionSize.width - bounds.x - bounds.width < bounds.x;
    const bottom = bounds.y + bounds.height;
    if (bounds.y >= LABEL_HEIGHT_DP + gap) {
        return { isRightAligned, top: bounds.y - LABEL_HEIGHT_DP - gap };
    }
    const fitsBelow = bottom + gap + LABEL_HEIGHT_DP <= regionSize.height;
    return { isRightAligned, top: fitsBelow ? bottom + gap : bottom - LABEL_HEIGHT_DP - INSIDE_OFFSET_DP };
}
