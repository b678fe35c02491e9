import { screen } from '@testing-library/react-native';
import { renderApp } from '../support';
import { pressButton } from '../support/interactions';

async function visitPermissionPage({ fake, sendToBackground, bringToForeground }, isGranted) {
    await pressButton('Grant');
    await sendToBackground();
    fake.setPermissions({ overlay: isGranted });
    await bringToForeground();
}

test('Grant opens the overlay permission page', async () => {
    const { fake } = await renderApp({ isFreshInstall: true });

    await pressButton('Grant');

    expect(fake.getCalls('openPermissionSettings')).toEqual([['overlay']]);
});

test('Allow requests the notification permission', async () => {
    const { fake } = await renderApp({ isFreshInstall: true });

    await pressButton('Allow notifications');

    expect(fake.getCalls('openPermissionSettings')).toEqual([['notifications']]);
});

test('returning with the permission leads to Home', async () => {
    await visitPermissionPage(await renderApp({ isFreshInstall: true }), true);

    expect(screen.getByText('No blocked areas yet')).toBeOnTheScreen();
});

test('a finished onboarding does not return after a restart', async () => {
    const app = await renderApp({ isFreshInstall: true });
    await visitPermissionPage(app, true);

    await app.restartApp();

    expect(screen.queryByText('One-time setup')).toBeNull();
});

test('Onboarding returns at a cold start while the permission is missing', async () => {
    await renderApp({ permissions: { overlay: false } });

    expect(screen.getByText('One-time setup')).toBeOnTheScreen();
});

test.each([
    ['the list of apps', { apiLevel: 30 }, /pick Stillglass in the list of apps/],
    ['the restricted setting', { apiLevel: 35 }, /Allow restricted settings/],
    ['Android Go', { apiLevel: 29, isLowRamDevice: true }, /Android Go/],
])('returning without the permission explains %s', async (_name, deviceInfo, expectedText) => {
    await visitPermissionPage(await renderApp({ isFreshInstall: true, deviceInfo }), false);

    expect(screen.getByText('Not allowed yet')).toBeOnTheScreen();
    expect(screen.getAllByText(expectedText)).not.toHaveLength(0);
});

test('a phone without the permission page shows where to look', async () => {
    const { fake } = await renderApp({ isFreshInstall: true });
    fake.rejectNextCall('openPermissionSettings', 'SETTINGS_UNAVAILABLE');

    await pressButton('Grant');

    expect(screen.getByText(/Look for Stillglass under Apps/)).toBeOnTheScreen();
});

test.each([/invisible layer/, /bars can’t be blocked/, /Banking and other sensitive apps/, /isn’t a repair/])(
    'Onboarding explains %s',
    async expectedText => {
        await renderApp({ isFreshInstall: true });

        expect(screen.getByText(expectedText)).toBeOnTheScreen();
    },
);

test('Onboarding shows the status of each permission', async () => {
    await renderApp({ isFreshInstall: true, permissions: { notifications: true } });

    expect(screen.getAllByText('Allowed')).toHaveLength(1);
    expect(screen.getByRole('button', { name: 'Grant' })).toBeOnTheScreen();
});
