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
