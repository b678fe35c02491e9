import { act, screen } from '@testing-library/react-native';
import { Dimensions } from 'react-native';
import { RunStore } from '../../src/context/RunStore';
import { WriteQueue } from '../../src/context/WriteQueue';
import { getUsableRect } from '../../src/domain/displayGeometry';
import { scaleRect } from '../../src/domain/geometry';
import { createCluster, seedRun } from '../support/detectionDriver';
import { advanceTime, buildAreas, createDisplayGeometry, readStoredValue, renderApp } from '../support';
import { pressButton, pressControl } from '../support/interactions';

const AREAS = buildAreas(2);
const RUN_SEED = seedRun(createCluster({ x: 0.2, y: 0.8 }));

test('a status read before a tile tap does not overwrite the newer event', async () => {
    const { fake, bringToForeground } = await renderApp({ areas: AREAS, state: 'active' });
    const releasePermissions = fake.deferNextCall('getPermissions');
    await bringToForeground();

    await act(async () => fake.tapTile());
    releasePermissions();
    await advanceTime();

    expect(screen.getByText('Blocking is paused')).toBeOnTheScreen();
});

test('a permission read before a revocation does not hide the banner', async () => {
    const { fake, bringToForeground } = await renderApp({ areas: AREAS, state: 'active' });
    const releaseStatus = fake.deferNextCall('getStatus');
    await bringToForeground();

    await act(async () => fake.revokePermission());
    releaseStatus();
    await advanceTime();

    expect(screen.getByText('Permission needed')).toBeOnTheScreen();
});

test('the permission banner disappears when blocking returns while the app is in front', async () => {
    const { fake } = await renderApp({ areas: AREAS, state: 'active' });
    await act(async () => fake.revokePermission());

    await act(async () => {
        fake.setPermissions({ overlay: true });
        fake.tapTile();
    });

    expect(screen.queryByText('Permission needed')).toBeNull();
});

test('a tile tap during the launch is shown although the resend fails', async () => {
    let releaseLaunch;
    const { fake } = await renderApp({
        areas: AREAS,
        state: 'active',
        beforeLaunch: device => (releaseLaunch = device.deferNextCall('getDeviceInfo')),
    });
    fake.rejectNextCall('applySettings', 'WRITE_FAILED');

    fake.tapTile();
    releaseLaunch();
    await advanceTime();

    expect(screen.getByText('Blocking is paused')).toBeOnTheScreen();
});

test('a display change without an activity shows no error', async () => {
    const { fake, sendToBackground } = await renderApp({ areas: AREAS });
    await sendToBackground();
    fake.rejectNextCall('getDisplayGeometry', 'SETTINGS_UNAVAILABLE');

    await act(async () => Dimensions.set({ window: Dimensions.get('window'), screen: Dimensions.get('screen') }));

    expect(screen.queryByText(/Couldn’t/)).toBeNull();
});

test('an area accepted just before a navigation mode change covers the suggested pixels', async () => {
    const { fake, bringToForeground } = await renderApp({ ...RUN_SEED, areas: AREAS });
    const releaseEarlierWrite = fake.deferNextCall('applyAreas');
    await pressControl('switch', /Area 1/);
    await pressButton(/Find ghost touches/);
    await pressButton(/^10 touches/);
    await pressButton('Accept Bottom left');

    fake.updateState({ displayGeometry: createDisplayGeometry(undefined, 'gestures') });
    await bringToForeground();
    releaseEarlierWrite();
    await advanceTime();

    const [suggestion] = await readStoredValue('suggestions:run-1');
    const area = (await readStoredValue('areas')).at(-1);
    const areaTopDp = scaleRect(area, getUsableRect(await readStoredValue('displayGeometry'))).y;
    expect(areaTopDp).toBeCloseTo(scaleRect(suggestion, getUsableRect(createDisplayGeometry())).y);
});

describe('three rapid toggles of a setting', () => {
    async function toggleThreeTimes() {
        const { fake } = await renderApp({ areas: AREAS });
        await pressButton('Open settings');
        const releaseFirstCall = fake.deferNextCall('applySettings');
        await pressControl('switch', /Floating button/);
        await pressControl('switch', /Floating button/);
        await pressControl('switch', /Floating button/);
        return { fake, releaseFirstCall };
    }

    test.each([
        ['every call succeeds', () => {}],
        ['the second call rejects', fake => fake.rejectNextCall('applySettings', 'WRITE_FAILED')],
    ])('end with the last value in both stores when %s', async (_name, prepareSecondCall) => {
        const { fake, releaseFirstCall } = await toggleThreeTimes();

        prepareSecondCall(fake);
        releaseFirstCall();
        await advanceTime();

        expect(screen.getByRole('switch', { name: /Floating button/ })).toBeChecked();
        expect(await readStoredValue('settings')).toMatchObject({ floatingButton: true });
        expect(fake.getSnapshot().settings.floatingButton).toBe(true);
    });
});

test('the later of two overlapping loads keeps the result of the first', async () => {
    const runStore = new RunStore(new WriteQueue(), RUN_SEED.runs);
    const results = new Set();
    runStore.subscribe(() => results.add(runStore.getState().resultsByRunId['run-1']));

    await Promise.all([runStore.loadResult(RUN_SEED.runs[0]), runStore.loadResult(RUN_SEED.runs[0])]);

    expect(results.size).toBe(1);
});
