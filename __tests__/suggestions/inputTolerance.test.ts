import { computeSuggestions } from '../../src/domain/suggestions/computeSuggestions';
import {
    createHold,
    createLinePoints,
    createSample,
    createTaps,
    createUniformPoints,
    USABLE_SIZE,
} from './sampleBuilders';

describe('the result is unchanged by', () => {
    const taps = createTaps(createUniformPoints(30, { x: 0, y: 700, width: 360, height: 10 }));
    const hold = createHold(createLinePoints(200, { x: 100, y: 100 }, { x: 130, y: 160 })).map(sample => ({
        ...sample,
        t: sample.t + 5,
    }));
    const samples = [...taps, ...hold];
    const expected = computeSuggestions(samples, USABLE_SIZE);

    test('coordinates outside the panel', () => {
        const invalidSamples = [4095, -4095, NaN, Infinity].flatMap((value, index) => [
            createSample('down', index, { x: value, y: 100 }),
            createSample('move', 5000 + index, { x: 100, y: value }, 1),
        ]);
        expect(computeSuggestions([...samples, ...invalidSamples], USABLE_SIZE)).toEqual(expected);
    });

    test('the order of the samples', () => {
        expect(computeSuggestions([...samples].reverse(), USABLE_SIZE)).toEqual(expected);
    });

    test('the absence of pointerId', () => {
        const anonymousSamples = samples.map(sample => ({ ...sample, pointerId: undefined }));
        expect(computeSuggestions(anonymousSamples, USABLE_SIZE)).toEqual(expected);
    });

    test("the absence of 'up' samples", () => {
        const downs = taps.filter(sample => sample.action === 'down');
        expect(computeSuggestions(downs, USABLE_SIZE)).toEqual(computeSuggestions(taps, USABLE_SIZE));
    });
});
