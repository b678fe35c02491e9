import AsyncStorage from '@react-native-async-storage/async-storage';
import { screen } from '@testing-library/react-native';
import { DEFAULT_SETTINGS } from '../../src/domain/settings';
import { buildArea, buildAreas, readStoredValue, renderApp } from '../support';

const AREAS = buildAreas(2);
const TRUNCATED_AREAS = JSON.stringify(AREAS).slice(0, 60);

function removeMirror(fake) {
    fake.updateState({ mirror: null });
}

test.each([
    ['truncated areas', { areas: TRUNCATED_AREAS }],
    ['mistyped areas', { areas: { 0: AREAS[0] } }],
    ['an out-of-range area', { areas: [AREAS[0], { ...AREAS[1], x: 7 }] }],
    ['a duplicate id', { areas: [AREAS[0], AREAS[0]] }],
    ['a mistyped geometry', { displayGeometry: { widthPx: 'wide' } }],
])('%s: the mirror restores every area', async (_name, storage) => {
    const { fake } = await renderApp({ areas: AREAS, state: 'active', storage });

    expect(screen.getByText('Your areas were restored')).toBeOnTheScreen();
    expect(await readStoredValue('areas')).toEqual(AREAS);
    expect(fake.getWindows()).toHaveLength(2);
});

test('a missing areas key does not overwrite the mirror with an empty list', async () => {
    const { fake } = await renderApp({ areas: AREAS, beforeLaunch: () => AsyncStorage.removeItem('areas') });

    expect(fake.getSnapshot().mirror.areas).toEqual(AREAS);
});

test('the unreadable text is kept', async () => {
    await renderApp({ areas: AREAS, storage: { areas: TRUNCATED_AREAS } });

    expect(await AsyncStorage.getItem('areas:unreadable')).toBe(TRUNCATED_AREAS);
});

test('without a mirror the valid areas beside an invalid one survive', async () => {
    await renderApp({ storage: { areas: [null, AREAS[1]] }, beforeLaunch: removeMirror });

    expect(screen.getByText('Some areas couldn’t be read')).toBeOnTheScreen();
    expect(await readStoredValue('areas')).toEqual([AREAS[1]]);
});

test('stored areas that cover the whole screen are disabled', async () => {
    const areas = [buildArea({ x: 0, y: 0, width: 1, height: 1 })];

    const { fake } = await renderApp({ areas, state: 'active' });

    expect(fake.getWindows()).toEqual([]);
    expect(await readStoredValue('areas')).toMatchObject([{ id: 'area-1', enabled: false }]);
});

test('the notice does not return after the repair', async () => {
    const { restartApp } = await renderApp({ areas: AREAS, storage: { areas: TRUNCATED_AREAS } });

    await restartApp();

    expect(screen.queryByText('Your areas were restored')).toBeNull();
});

test('only the invalid setting falls back to its default', async () => {
    await renderApp({ settings: { appearance: 'outline', tintOpacity: 9 } });

    expect(screen.getByText('Some settings were reset')).toBeOnTheScreen();
    expect(await readStoredValue('settings')).toMatchObject({
        appearance: 'outline',
        tintOpacity: DEFAULT_SETTINGS.tintOpacity,
    });
});

test('a truncated run index does not affect the areas', async () => {
    await renderApp({ areas: AREAS, storage: { runs: '[{"id":' } });

    expect(screen.getByText('Some earlier runs couldn’t be read')).toBeOnTheScreen();
    expect(await readStoredValue('areas')).toEqual(AREAS);
});

test('data from a newer version asks for an update and is not written', async () => {
    const { fake } = await renderApp({
        areas: AREAS,
        storage: { schemaVersion: 2, areas: { shapes: [] } },
        beforeLaunch: () => jest.spyOn(AsyncStorage, 'setMany').mockClear(),
    });

    expect(screen.getByText('Update needed')).toBeOnTheScreen();
    expect(AsyncStorage.setMany).not.toHaveBeenCalled();
    expect(fake.getCalls('applyAreas')).toEqual([]);
});
