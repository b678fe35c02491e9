import { useMemo } from 'react';
import {
    createAreaObstacles,
    createHandleObstacles,
    createTouchObstacles,
    type Obstacle,
} from '../../domain/editing/obstacles';
import type { Point, Rect } from '../../domain/geometry';

/** Returns what the toolbar and the menu keep clear of. `areas` and `touches` are fractions of `region`. */
export function useObstacles(areas: readonly Rect[], touches: readonly Point[], region: Rect): Obstacle[] {
    const touchObstacles = useMemo(() => createTouchObstacles(touches, region), [touches, region]);
    return useMemo(
        () => [...createAreaObstacles(areas, region), ...createHandleObstacles(areas, region), ...touchObstacles],
        [areas, region, touchObstacles],
    );
}
