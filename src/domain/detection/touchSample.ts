import * as v from 'valibot';
import { CountSchema, FractionSchema } from '../schemas';

export interface CaptureSample {
    /** Milliseconds since the capture started. */
    t: number;
    /** `x` and `y` are fractions of the usable region. */
    x: number;
    y: number;
    action: 'down' | 'move' | 'up';
    /** Unique among the pointers that are down; Android reuses it after the 'up'. */
    pointerId: number;
}

export interface TouchSample extends CaptureSample {
    runId: string;
}

export const TouchSampleSchema: v.GenericSchema<TouchSample> = v.object({
    runId: v.string(),
    t: CountSchema,
    x: FractionSchema,
    y: FractionSchema,
    action: v.picklist(['down', 'move', 'up']),
    pointerId: CountSchema,
});
