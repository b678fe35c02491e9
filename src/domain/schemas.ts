import * as v from 'valibot';

export const FractionSchema = v.pipe(v.number(), v.minValue(0), v.maxValue(1));

export const CountSchema = v.pipe(v.number(), v.integer(), v.minValue(0));

export const TimestampSchema = v.pipe(v.string(), v.isoTimestamp());
