import AsyncStorage from '@react-native-async-storage/async-storage';
import { act, screen } from '@testing-library/react-native';
import { buildAreas, readStoredValue, renderApp } from '../support';
import { injectFault, rejectWrites } from '../support/faultInjection';
import { pressButton, pressControl } from '../support/interactions';

const AREAS = buildAreas(2);
const DAMAGED_TEXT = '[{"id":';

async function launchWithFullDisk(options) {
    let allowWrites;
    const beforeLaunch = () => (allowWrites = rejectWrites(/./));
    const app = await renderApp({ areas: AREAS, state: 'active', ...options, beforeLaunch });
    return { ...app, allowWrites };
}

describe('a launch with a full disk', () => {
    test.each(['areas', 'displayGeometry', 'runs'])('and a damaged %s key reaches Home with its areas', async key => {
        await launchWithFullDisk({ storage: { [key]: DAMAGED_TEXT } });

        expect(screen.getByText('Areas · 2 of 10')).toBeOnTheScreen();
    });

    test('and damaged settings reaches Home through Onboarding', async () => {
        await launchWithFullDisk({ storage: { settings: DAMAGED_TEXT } });

        await pressButton('Continue');

        expect(screen.getByText('Some settings were reset')).toBeOnTheScreen();
    });

    test('leaves the backup of the damaged text to the first save that succeeds', async () => {
        const { allowWrites } = await launchWithFullDisk({ storage: { areas: DAMAGED_TEXT } });
        allowWrites();

        await pressControl('switch', /Area 1/);

        expect(await AsyncStorage.getItem('areas:unreadable')).toBe(DAMAGED_TEXT);
    });

    test('keeps the samples of a damaged index', async () => {
        await launchWithFullDisk({ storage: { runs: DAMAGED_TEXT, 'samples:run-1': [] } });

        expect(await readStoredValue('samples:run-1')).toEqual([]);
    });

    test('does not bring the damaged text back after "Delete all data"', async () => {
        const { allowWrites } = await launchWithFullDisk({ storage: { schemaVersion: DAMAGED_TEXT } });
        await pressButton('Open settings');
        await pressButton(/Delete all data/);
        await pressButton('Delete');
        allowWrites();

        await pressButton('Continue');

        expect((await AsyncStorage.getAllKeys()).sort()).toEqual(['schemaVersion', 'settings']);
    });

    test('shows no error when only the cached state is out of date', async () => {
        await launchWithFullDisk({ settings: { blockingState: 'off' } });

        expect(screen.queryByText(/Couldn’t/)).toBeNull();
    });
});

test('a pause that took effect shows no error when AsyncStorage is full', async () => {
    const { fake } = await launchWithFullDisk();

    await act(async () => fake.tapTile());

    expect(screen.queryByText(/Couldn’t/)).toBeNull();
});

describe('when the bridge rejects a save and the rollback fails too', () => {
    async function failRollback() {
        const { fake } = await renderApp({ areas: AREAS, state: 'active' });
        const { removeFault } = injectFault(fake, 'fullDisk', 1);
        await pressControl('switch', /Area 1/);
        removeFault();
        return fake;
    }

    test('Home shows the areas that the next launch would load', async () => {
        await failRollback();

        expect(await readStoredValue('areas')).toMatchObject([{ enabled: false }, { enabled: true }]);
        expect(screen.getByRole('switch', { name: /Area 1/ })).not.toBeChecked();
    });

    test('Retry on the notice applies them', async () => {
        const fake = await failRollback();

        await pressButton('Retry');

        expect(fake.getWindows()).toMatchObject([{ areaId: 'area-2' }]);
    });
});
