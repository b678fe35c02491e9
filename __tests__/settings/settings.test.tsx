import AsyncStorage from '@react-native-async-storage/async-storage';
import { screen } from '@testing-library/react-native';
import { DARK_PALETTE } from '../../src/theme/palette';
import { buildArea, getCurrentEpochDay, readStoredValue, renderApp } from '../support';
import { pressButton, pressControl } from '../support/interactions';

async function openSettings(options = {}) {
    const app = await renderApp({ areas: [buildArea()], state: 'active', ...options });
    await pressButton('Open settings');
    return app;
}

test('tint strength reaches the live window', async () => {
    const { fake } = await openSettings({ settings: { appearance: 'tint' } });

    await pressButton('Increase tint strength');

    expect(fake.getWindows()).toMatchObject([{ appearance: 'tint', tintOpacity: 0.25 }]);
});

test('tint strength stops at 40%', async () => {
    await openSettings({ settings: { appearance: 'tint', tintOpacity: 0.35 } });

    await pressButton('Increase tint strength');

    expect(screen.getByRole('button', { name: 'Increase tint strength' })).toBeDisabled();
});

test('with the notification off it has no actions', async () => {
    const { fake } = await openSettings();

    await pressControl('switch', /^Notification/);

    expect(fake.getNotification().actions).toEqual([]);
});

test('with the notification off a row opens the system page that hides it', async () => {
    const { fake } = await openSettings({ settings: { notificationEnabled: false } });

    await pressButton(/Hide it completely/);

    expect(fake.getCalls('openSystemSettings')).toEqual([['statusNotification']]);
});

test('the automatic resume delay reaches the native side', async () => {
    const { fake } = await openSettings();

    await pressButton(/Resume automatically/);
    await pressControl('radio', 'After 15 seconds');

    expect(fake.getSnapshot().settings.autoResumeSec).toBe(15);
});

test('the tile row uses the system prompt on Android 13', async () => {
    await openSettings({ deviceInfo: { apiLevel: 33 } });

    await pressButton(/Quick settings tile/);

    expect(screen.getByText(/Tile added/)).toBeOnTheScreen();
});

test('the tile row shows the steps below Android 13', async () => {
    await openSettings({ deviceInfo: { apiLevel: 32 } });

    await pressButton(/Quick settings tile/);

    expect(screen.getByText(/Swipe down twice/)).toBeOnTheScreen();
});

test('the battery row opens the system page', async () => {
    const { fake } = await openSettings();

    await pressButton(/Battery settings/);

    expect(fake.getCalls('openSystemSettings')).toEqual([['battery']]);
});

test('the chosen theme survives a restart', async () => {
    const { restartApp } = await openSettings();
    await pressButton(/Theme/);
    await pressControl('radio', 'Dark');

    await restartApp();

    expect(screen.getByText('Blocking is on')).toHaveStyle({ color: DARK_PALETTE.text });
});

test('a change that the bridge rejects reverts with a message', async () => {
    const { fake } = await openSettings();
    fake.rejectNextCall('applySettings', 'WRITE_FAILED');

    await pressControl('switch', /Floating button/);

    expect(screen.getByRole('switch', { name: /Floating button/ })).not.toBeChecked();
    expect(screen.getByText(/Couldn’t save/)).toBeOnTheScreen();
    expect(await readStoredValue('settings')).toMatchObject({ floatingButton: false });
});

describe('Delete all data', () => {
    const blockedTouchCounts = [{ epochDay: getCurrentEpochDay(), areaId: 'area-1', count: 3, chargingCount: 0 }];

    async function deleteAllData() {
        await pressButton(/Delete all data/);
        await pressButton('Delete');
    }

    test('deletes nothing when cancelled', async () => {
        await openSettings();

        await pressButton(/Delete all data/);
        await pressButton('Cancel');

        expect(await readStoredValue('areas')).toHaveLength(1);
    });

    test('stops blocking and clears both stores', async () => {
        const { fake } = await openSettings({ blockedTouchCounts });

        await deleteAllData();

        expect(await AsyncStorage.getAllKeys()).toEqual([]);
        expect(fake.getSnapshot()).toMatchObject({
            status: { state: 'off' },
            mirror: { areas: [] },
            blockedTouchCounts: [],
        });
    });

    test('returns to Onboarding', async () => {
        await openSettings();

        await deleteAllData();

        expect(screen.getByText('One-time setup')).toBeOnTheScreen();
    });

    test('keeps both stores usable when AsyncStorage cannot be cleared', async () => {
        const { fake } = await openSettings();
        jest.spyOn(AsyncStorage, 'clear').mockRejectedValueOnce(new Error('I/O error'));

        await deleteAllData();

        expect(screen.getByText(/Couldn’t delete everything/)).toBeOnTheScreen();
        expect(fake.getSnapshot().mirror.areas).toEqual(await readStoredValue('areas'));
    });
});
