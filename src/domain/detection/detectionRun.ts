import * as v from 'valibot';
import { DisplayGeometrySchema } from '../displayGeometry';
import { CountSchema, TimestampSchema } from '../schemas';

export const CAPTURE_DURATIONS_SEC = [60, 300, 600] as const;

export type CaptureDurationSec = (typeof CAPTURE_DURATIONS_SEC)[number];

export const DetectionRunSchema = v.object({
    id: v.pipe(v.string(), v.nonEmpty()),
    durationSec: v.picklist(CAPTURE_DURATIONS_SEC),
    startedAt: TimestampSchema,
    /** The time of the latest checkpoint while `status` is 'running'. */
    endedAt: TimestampSchema,
    status: v.picklist(['running', 'completed', 'cancelled']),
    /** The exact number of contacts, including those whose samples were thinned out. */
    touchCount: CountSchema,
    screenW: CountSchema,
    screenH: CountSchema,
    wasCharging: v.boolean(),
    /** The geometry that the run's samples and suggestions refer to. */
    displayGeometry: DisplayGeometrySchema,
});

export type DetectionRun = v.InferOutput<typeof DetectionRunSchema>;

export const MAX_RUN_COUNT = 5;

export function createRunningRun(
    fields: Pick<DetectionRun, 'id' | 'durationSec' | 'wasCharging' | 'displayGeometry'>,
    now: Date,
): DetectionRun {
    return {
        ...fields,
        startedAt: now.toISOString(),
        endedAt: now.toISOString(),
        status: 'running',
        touchCount: 0,
        screenW: fields.displayGeometry.widthPx,
        screenH: fields.displayGeometry.heightPx,
    };
}

export function advanceRun(run: DetectionRun, elapsedMs: number, touchCount: number): DetectionRun {
    return { ...run, touchCount, endedAt: new Date(Date.parse(run.startedAt) + elapsedMs).toISOString() };
}

export function getElapsedSec({ startedAt, endedAt }: DetectionRun): number {
    return Math.max(Math.floor((Date.parse(endedAt) - Date.parse(startedAt)) / 1000), 0);
}

/** Replaces the run with the same id, or adds `run` as the newest. */
export function upsertRun(runs: readonly DetectionRun[], run: DetectionRun): DetectionRun[] {
    return runs.some(({ id }) => id === run.id)
        ? runs.map(existing => (existing.id === run.id ? run : existing))
        : [run, ...runs];
}

/** A stored run is still 'running' only when the process died during its capture. */
export function recoverRuns(storedRuns: readonly DetectionRun[]): DetectionRun[] {
    return storedRuns
        .slice(0, MAX_RUN_COUNT)
        .map(run => (run.status === 'running' ? { ...run, status: 'cancelled' } : run));
}
