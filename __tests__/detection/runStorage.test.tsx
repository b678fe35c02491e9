import AsyncStorage from '@react-native-async-storage/async-storage';
import { screen } from '@testing-library/react-native';
import { advanceTime, buildRun, buildSamples, readStoredValue, renderApp } from '../support';
import {
    createCluster,
    emitTaps,
    endRun,
    openNewestRun,
    openResult,
    openSetup,
    readNewestRun,
    seedRun,
    startRun,
} from '../support/detectionDriver';
import { rejectWrites } from '../support/faultInjection';
import { pressButton } from '../support/interactions';

const POINTS = createCluster({ x: 0.2, y: 0.8 });
const SEED = seedRun(POINTS);

async function listRunKeys() {
    return (await AsyncStorage.getAllKeys()).filter(key => /^(samples|suggestions):/.test(key)).sort();
}

test('a finished run is stored with its samples and suggestions', async () => {
    const { fake } = await startRun();
    await emitTaps(fake, POINTS);
    await endRun(fake);

    const { run, samples, suggestions } = await readNewestRun();
    expect(run).toMatchObject({ status: 'completed', durationSec: 60, touchCount: 10, wasCharging: false });
    expect(Date.parse(run.endedAt) - Date.parse(run.startedAt)).toBe(60_000);
    expect(samples).toHaveLength(20);
    expect(suggestions[0]).toMatchObject({ runId: run.id, touchCount: 10, accepted: null, method: 'grid' });
});

test('process death leaves a cancelled run with the touches of its last checkpoint', async () => {
    const { fake, restartApp } = await startRun();
    await emitTaps(fake, POINTS);
    await advanceTime(10_000);
    await restartApp();
    await pressButton(/Find ghost touches/);
    await openNewestRun();

    expect(screen.getByText('The run ended after 0:10 of 1 min.')).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Accept Bottom left' })).toBeOnTheScreen();
    expect((await readNewestRun()).run).toMatchObject({ status: 'cancelled', touchCount: 10 });
});

test('a sixth run evicts the oldest with its keys', async () => {
    const runs = [1, 2, 3, 4, 5].map(number => buildRun({ id: `run-${number}` }));
    const { fake } = await startRun({ runs, storage: { 'samples:run-5': [], 'suggestions:run-5': [] } });
    await endRun(fake);

    const [newestRun, ...earlierRuns] = await readStoredValue('runs');
    expect(earlierRuns).toEqual(runs.slice(0, 4));
    expect(await listRunKeys()).toEqual([`samples:${newestRun.id}`, `suggestions:${newestRun.id}`]);
});

describe('launch', () => {
    test('reads no samples', async () => {
        const getItem = jest.fn(AsyncStorage.getItem);
        await renderApp({ ...SEED, beforeLaunch: () => (AsyncStorage.getItem = getItem) });

        expect(getItem).toHaveBeenCalledWith('runs');
        expect(getItem).not.toHaveBeenCalledWith('samples:run-1');
    });

    test('deletes orphan keys', async () => {
        const orphans = { 'samples:old': [], 'samples:old:unreadable': '{', 'suggestions:old': [] };
        await renderApp({ ...SEED, storage: { ...SEED.storage, ...orphans } });
        expect(await listRunKeys()).toEqual(['samples:run-1']);
    });

    test('keeps the unreadable copies of a stored run', async () => {
        await renderApp({ ...SEED, storage: { ...SEED.storage, 'samples:run-1:unreadable': '{' } });
        expect(await listRunKeys()).toEqual(['samples:run-1', 'samples:run-1:unreadable']);
    });

    test('keeps the samples of a damaged index, also on the next launch', async () => {
        const { restartApp } = await renderApp({ storage: { ...SEED.storage, runs: '[{"id":' } });
        await restartApp();

        expect(await listRunKeys()).toEqual(['samples:run-1']);
    });
});

describe('failed writes', () => {
    test('a failed checkpoint does not end the run', async () => {
        const { fake } = await startRun();
        const allowWrites = rejectWrites(/^samples/);
        await emitTaps(fake, POINTS);
        await advanceTime(30_000);
        allowWrites();
        await advanceTime(30_000);

        expect((await readNewestRun()).run).toMatchObject({ status: 'completed', touchCount: 10 });
        expect(screen.queryByText('This result isn’t saved')).toBeNull();
    });

    test.each([/^samples/, /^suggestions/, /^runs/])(
        'a failed final write of %s shows the result from memory until Retry saves it',
        async keyPattern => {
            const { fake } = await startRun();
            const allowWrites = rejectWrites(keyPattern);
            await emitTaps(fake, POINTS);
            await endRun(fake);
            expect(screen.getByLabelText('Touches: 10')).toBeOnTheScreen();

            allowWrites();
            await pressButton('Retry');

            expect(screen.queryByText('This result isn’t saved')).toBeNull();
            expect(await readNewestRun()).toMatchObject({ run: { status: 'completed' }, samples: { length: 20 } });
        },
    );

    test('a failed Retry says so', async () => {
        const { fake } = await startRun();
        rejectWrites(/^samples/);
        await endRun(fake);
        await pressButton('Retry');

        expect(screen.getByText(/Couldn’t save/)).toBeOnTheScreen();
    });
});

describe('damaged values', () => {
    test.each([
        ['not JSON', { 'samples:run-1': '[{"t":' }],
        ['missing', {}],
    ])('samples that are %s give a message', async (_, storage) => {
        await openResult({ ...SEED, storage });

        expect(screen.getByText('This run’s touches couldn’t be read')).toBeOnTheScreen();
    });

    test('valid samples survive beside invalid ones', async () => {
        const [validSample] = buildSamples(POINTS);
        const invalidSamples = [null, 7, { ...validSample, x: '0.5' }, { ...validSample, action: 'hover' }];
        await openResult({ ...SEED, storage: { 'samples:run-1': [...invalidSamples, ...buildSamples(POINTS)] } });

        expect(screen.getByText('Some touches couldn’t be read')).toBeOnTheScreen();
        expect(screen.getByRole('button', { name: 'Accept Bottom left' })).toBeOnTheScreen();
    });

    test('damaged suggestions are computed again', async () => {
        await openResult({ ...SEED, storage: { ...SEED.storage, 'suggestions:run-1': [{ x: 4 }] } });

        expect(screen.getByText('Suggestions were worked out again')).toBeOnTheScreen();
        expect(screen.getByRole('button', { name: 'Accept Bottom left' })).toBeOnTheScreen();
    });

    test('a failed read can be tried again', async () => {
        await openSetup(SEED);
        jest.spyOn(AsyncStorage, 'getItem').mockRejectedValueOnce(new Error('SQLITE_IOERR'));
        await openNewestRun();
        await pressButton('Try again');

        expect(screen.getByLabelText('Touches: 10')).toBeOnTheScreen();
    });
});
