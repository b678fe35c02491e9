import { useMemo } from 'react';
import { getHandleCenter, getHandleFrame, HANDLES } from '../../domain/editing/handles';
import { createAreaObstacles, createTouchObstacles, type Obstacle } from '../../domain/editing/placement';
import { type Point, type Rect, scaleRect } from '../../domain/geometry';

/** Where the toolbar must overlap an area, as on a small screen, this weight puts it between the handles. */
const HANDLE = { weight: 12, sideDp: 24 };

function createHandleObstacles(area: Rect, region: Rect): Obstacle[] {
    const { weight, sideDp } = HANDLE;
    const frame = getHandleFrame(scaleRect(area, region), region);
    return HANDLES.map(handle => {
        const { x, y } = getHandleCenter(frame, handle);
        return {
            rect: { x: region.x + x - sideDp / 2, y: region.y + y - sideDp / 2, width: sideDp, height: sideDp },
            weight,
        };
    });
}

/** Returns what the toolbar and the menu keep clear of. `areas` and `touches` are fractions of `region`. */
export function useObstacles(areas: readonly Rect[], touches: readonly Point[], region: Rect): Obstacle[] {
    const touchObstacles = useMemo(() => createTouchObstacles(touches, region), [touches, region]);
    return useMemo(
        () => [
            ...createAreaObstacles(areas, region),
            ...areas.flatMap(area => createHandleObstacles(area, region)),
            ...touchObstacles,
        ],
        [areas, region, touchObstacles],
    );
}
