import type { DisplayGeometry } from '../displayGeometry';
import type { Point } from '../geometry';
import { createPointProjection, isSameGeometry } from '../reprojection';
import type { DetectionRun } from './detectionRun';
import type { TouchSample } from './touchSample';

/** Returns the heat map's points in fractions of `target`. An 'up' only repeats the previous position. */
export function projectTouches(run: DetectionRun, samples: readonly TouchSample[], target: DisplayGeometry): Point[] {
    const points = samples.filter(sample => sample.action !== 'up');
    return isSameGeometry(run.displayGeometry, target)
        ? points
        : points.map(createPointProjection(run.displayGeometry, target));
}
