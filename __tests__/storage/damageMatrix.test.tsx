import AsyncStorage from '@react-native-async-storage/async-storage';
import { screen } from '@testing-library/react-native';
import { DEFAULT_SETTINGS } from '../../src/domain/settings';
import { createCluster, openResult, seedRun } from '../support/detectionDriver';
import { buildAreas, buildRun, buildSamples, createDisplayGeometry, readStoredValue, renderApp } from '../support';

const AREAS = buildAreas(2);
const POINTS = createCluster({ x: 0.2, y: 0.8 });
const RUN_SEED = seedRun(POINTS);
const SETTINGS = { ...DEFAULT_SETTINGS, onboardingDone: true };
const SAMPLES = buildSamples(POINTS);
const SUGGESTION = {
    runId: 'run-1',
    x: 0.1,
    y: 0.7,
    width: 0.2,
    height: 0.2,
    touchCount: 10,
    accepted: null,
    method: 'grid',
};

/** Returns the forms of damage that apply to every key, followed by the key's own `outOfRangeValues`. */
function createDamagedTexts(validValue, outOfRangeValues) {
    const validText = JSON.stringify(validValue);
    return Object.entries({
        truncated: validText.slice(0, -5),
        empty: '',
        null: 'null',
        mistyped: Array.isArray(validValue) ? '{"length":1}' : '[1]',
        'encoded twice': JSON.stringify(validText),
        ...Object.fromEntries(Object.entries(outOfRangeValues).map(([name, value]) => [name, JSON.stringify(value)])),
    });
}

describe.each([
    {
        key: 'areas',
        expectedNotice: 'Your areas were restored',
        texts: createDamagedTexts(AREAS, {
            'under 24 dp': [AREAS[0], { ...AREAS[1], width: 0.001 }],
            'over 70% coverage': [AREAS[0], { ...AREAS[1], x: 0, y: 0, width: 1, height: 1 }],
            'a duplicate id on another rectangle': [AREAS[0], { ...AREAS[1], id: AREAS[0].id }],
            'named with 31 characters': [AREAS[0], { ...AREAS[1], name: 'x'.repeat(31) }],
        }),
    },
    {
        key: 'displayGeometry',
        expectedNotice: 'Your areas were restored',
        texts: createDamagedTexts(createDisplayGeometry(), {
            'of density 0': { ...createDisplayGeometry(), density: 0 },
        }),
    },
    {
        key: 'runs',
        expectedNotice: 'Some earlier runs couldn’t be read',
        texts: createDamagedTexts([buildRun()], {
            'of a negative count': [buildRun({ touchCount: -1 })],
            'a duplicate id': [buildRun(), buildRun()],
            'of an unparsable date': [buildRun({ endedAt: '2025-03-01T10:00:00+01' })],
        }),
    },
])('$key', ({ key, expectedNotice, texts }) => {
    test.each(texts)('%s: is reported and backed up, and every area still blocks', async (_name, text) => {
        const { fake } = await renderApp({ areas: AREAS, state: 'active', storage: { [key]: text } });

        expect(screen.getByText(expectedNotice)).toBeOnTheScreen();
        expect(await AsyncStorage.getItem(`${key}:unreadable`)).toBe(text);
        expect(await readStoredValue('areas')).toEqual(AREAS);
        expect(fake.getWindows()).toHaveLength(2);
    });
});

test.each(createDamagedTexts(SETTINGS, { 'out of range': { ...DEFAULT_SETTINGS, autoResumeSec: -1 } }))(
    'settings %s: fall back to the defaults, and every area still blocks',
    async (_name, settings) => {
        const { fake } = await renderApp({ areas: AREAS, state: 'active', storage: { settings } });

        expect(await readStoredValue('settings')).toEqual({ ...DEFAULT_SETTINGS, blockingState: 'active' });
        expect(fake.getWindows()).toHaveLength(2);
    },
);

test.each(createDamagedTexts(SAMPLES, { 'out of range': SAMPLES.map(sample => ({ ...sample, x: 2 })) }))(
    'samples %s: are reported',
    async (_name, text) => {
        await openResult({ ...RUN_SEED, storage: { 'samples:run-1': text } });

        expect(screen.getByText('This run’s touches couldn’t be read')).toBeOnTheScreen();
    },
);

test.each(createDamagedTexts([SUGGESTION], { 'under 24 dp': [{ ...SUGGESTION, width: 0.001 }] }))(
    'suggestions %s: are computed again',
    async (_name, text) => {
        await openResult({ ...RUN_SEED, storage: { ...RUN_SEED.storage, 'suggestions:run-1': text } });

        expect(screen.getByText('Suggestions were worked out again')).toBeOnTheScreen();
    },
);

test.each(['', 'one', '"1"', '1.5', '-1', 'Infinity'])('the schemaVersion %j does not lock the data', async text => {
    await renderApp({ areas: AREAS, storage: { schemaVersion: text } });

    expect(screen.getByText('Areas · 2 of 10')).toBeOnTheScreen();
});

test('a second damage keeps the backup of the first', async () => {
    const { restartApp } = await renderApp({ areas: AREAS, storage: { areas: 'first' } });

    await restartApp(() => AsyncStorage.setItem('areas', 'second'));

    expect(await AsyncStorage.getMany(['areas:unreadable', 'areas:unreadable:2'])).toEqual({
        'areas:unreadable': 'first',
        'areas:unreadable:2': 'second',
    });
});

test('the same damage is backed up once', async () => {
    const { restartApp } = await renderApp({ areas: AREAS, storage: { areas: 'first' } });

    await restartApp(() => AsyncStorage.setItem('areas', 'first'));

    expect(await AsyncStorage.getItem('areas:unreadable:2')).toBeNull();
});

test('intact areas beside a damaged geometry are not replaced by an older mirror', async () => {
    const newerAreas = [{ ...AREAS[0], name: 'Renamed' }];

    await renderApp({ areas: AREAS, storage: { areas: newerAreas, displayGeometry: '{' } });

    expect(await readStoredValue('areas')).toEqual(newerAreas);
});

describe('without a mirror', () => {
    function launchWithAreas(areas) {
        return renderApp({ storage: { areas }, beforeLaunch: fake => fake.updateState({ mirror: null }) });
    }

    test('an area under 24 dp grows to 24 dp', async () => {
        await launchWithAreas([{ ...AREAS[0], width: 0.001 }]);

        expect(await readStoredValue('areas')).toMatchObject([{ width: expect.closeTo(24 / 390, 6) }]);
    });

    test('only the area that exceeds 70% coverage is disabled', async () => {
        await launchWithAreas([AREAS[0], { ...AREAS[1], x: 0, y: 0, width: 1, height: 1 }]);

        expect(await readStoredValue('areas')).toMatchObject([{ enabled: true }, { enabled: false }]);
    });

    test('the first 10 of 12 areas are kept', async () => {
        await launchWithAreas(buildAreas(12));

        expect(await readStoredValue('areas')).toEqual(buildAreas(10));
    });
});

test('an empty mirror is not reported as having restored the areas', async () => {
    await renderApp({ storage: { areas: '[{' } });

    expect(screen.getByText('Some areas couldn’t be read')).toBeOnTheScreen();
});
