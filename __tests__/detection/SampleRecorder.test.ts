import { MAX_SAMPLE_COUNT, SampleRecorder } from '../../src/domain/detection/SampleRecorder';

const RUN_DURATION_MS = 600_000;
const FRAME_COUNT = 240 * 600;
const POINTER_COUNT = 10;

function createSample(action, overrides = {}) {
    return { t: 0, x: 0.5, y: 0.5, action, pointerId: 0, ...overrides };
}

function recordSamples(samples) {
    const recorder = new SampleRecorder('run-1');
    samples.forEach(sample => recorder.addSample(sample));
    return recorder;
}

/** Plays 10 pointers at 240 Hz for 10 minutes. Each contact lasts `contactFrameCount` frames. */
function recordFullLoad(contactFrameCount) {
    const recorder = new SampleRecorder('run-1');
    let peakSampleCount = 0;
    for (let frame = 0; frame < FRAME_COUNT; frame++) {
        const action = { 0: 'down', [contactFrameCount - 1]: 'up' }[frame % contactFrameCount] ?? 'move';
        for (let pointerId = 0; pointerId < POINTER_COUNT; pointerId++) {
            recorder.addSample({ t: Math.floor(frame / 0.24), x: pointerId / 10, y: 0.5, action, pointerId });
        }
        if (frame % 97 === 0) {
            peakSampleCount = Math.max(peakSampleCount, recorder.getSamples().length);
        }
    }
    return { recorder, peakSampleCount, samples: recorder.getSamples() };
}

describe.each([
    ['two-frame taps', 2],
    ['one-second contacts', 240],
    ['contacts held for the whole run', FRAME_COUNT],
])('10 pointers at 240 Hz for 10 minutes as %s', (_, contactFrameCount) => {
    let load;
    beforeAll(() => {
        load = recordFullLoad(contactFrameCount);
    });

    test('never exceed the cap, and use most of it', () => {
        expect(load.peakSampleCount).toBeLessThanOrEqual(MAX_SAMPLE_COUNT);
        expect(load.samples.length).toBeGreaterThan(0.8 * MAX_SAMPLE_COUNT);
    });

    test('keep at most 300 recent touches', () => {
        expect(load.recorder.getRecentTouches().length).toBeLessThanOrEqual(300);
    });

    test('are counted exactly', () => {
        expect(load.recorder.getTouchCount()).toBe((POINTER_COUNT * FRAME_COUNT) / contactFrameCount);
    });

    test('keep as many samples of the last minute as of the first', () => {
        const firstMinuteCount = load.samples.filter(({ t }) => t < 60_000).length;
        const lastMinuteCount = load.samples.filter(({ t }) => t >= RUN_DURATION_MS - 60_000).length;
        expect(lastMinuteCount / firstMinuteCount).toBeCloseTo(1, 1);
    });

    test('keep an equal share of every pointer', () => {
        for (let pointerId = 0; pointerId < POINTER_COUNT; pointerId++) {
            const sampleCount = load.samples.filter(sample => sample.pointerId === pointerId).length;
            expect(sampleCount / load.samples.length).toBeCloseTo(0.1, 1);
        }
    });

    test('keep whole contacts', () => {
        const actions = load.samples
            .filter(({ pointerId, action }) => pointerId === 3 && action !== 'move')
            .map(({ action }) => action);
        expect(actions.join(' ')).toMatch(/^down up( down up)*$/);
    });
});

test('moves are dropped before any contact', () => {
    const contact = [createSample('down'), ...Array(5).fill(createSample('move')), createSample('up')];
    const samples = recordSamples(Array(1900).fill(contact).flat()).getSamples();
    expect(samples.filter(({ action }) => action === 'down')).toHaveLength(1900);
});

test('a pointer that went down before the capture is not recorded', () => {
    const recorder = recordSamples([createSample('move'), createSample('up')]);
    expect([recorder.getTouchCount(), recorder.getSamples()]).toEqual([0, []]);
});

test('removeOpenContact leaves an earlier tap at the same position', () => {
    const recorder = recordSamples([createSample('down'), createSample('up'), createSample('down', { t: 900 })]);
    recorder.removeOpenContact({ x: 0.5, y: 0.5 });
    recorder.addSample(createSample('up', { t: 3900 }));
    expect([recorder.getTouchCount(), recorder.getSamples().map(({ t }) => t)]).toEqual([1, [0, 0]]);
});

test('removeOpenContact leaves a stuck pointer elsewhere', () => {
    const recorder = recordSamples([createSample('down')]);
    recorder.removeOpenContact({ x: 0.5, y: -0.02 });
    expect(recorder.getTouchCount()).toBe(1);
});
