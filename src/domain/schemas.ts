import * as v from 'valibot';

export const FractionSchema = v.pipe(v.number(), v.minValue(0), v.maxValue(1));

export const CountSchema = v.pipe(v.number(), v.integer(), v.minValue(0));

/** The ISO pattern alone admits forms that `Date.parse` rejects, such as an offset without minutes. */
export const TimestampSchema = v.pipe(
    v.string(),
    v.isoTimestamp(),
    v.check(text => !Number.isNaN(Date.parse(text))),
);
