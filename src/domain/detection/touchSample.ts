import * as v from 'valibot';

const SAMPLE_ACTIONS = ['down', 'move', 'up'] as const;

export interface CaptureSample {
    /** Milliseconds since the capture started. */
    t: number;
    /** `x` and `y` are fractions of the usable region. */
    x: number;
    y: number;
    action: (typeof SAMPLE_ACTIONS)[number];
    /** Unique among the pointers that are down; Android reuses it after the 'up'. */
    pointerId: number;
}

export interface TouchSample extends CaptureSample {
    runId: string;
}

function isFraction(value: number): boolean {
    return typeof value === 'number' && value >= 0 && value <= 1;
}

export function isValidSample({ t, x, y, action, pointerId }: CaptureSample): boolean {
    return (
        isFraction(x) &&
        isFraction(y) &&
        Number.isFinite(t) &&
        t >= 0 &&
        Number.isInteger(pointerId) &&
        SAMPLE_ACTIONS.includes(action)
    );
}

/** One predicate, because `v.object` with a pipe per field is four times slower on a full run without a JIT. */
export const TouchSampleSchema = v.custom<TouchSample>(input => {
    const sample = input as TouchSample | null;
    return typeof sample?.runId === 'string' && isValidSample(sample);
});

/** Returns the first sample of each contact. */
export function getDowns<Sample extends Pick<CaptureSample, 'action'>>(samples: readonly Sample[]): Sample[] {
    return samples.filter(sample => sample.action === 'down');
}
