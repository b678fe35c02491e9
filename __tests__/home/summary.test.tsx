import { act, screen } from '@testing-library/react-native';
import { buildAreas, renderApp } from '../support';
import { pressButton } from '../support/interactions';

test('Home shows the number of enabled areas and the appearance', async () => {
    const areas = buildAreas(3).map((area, index) => ({ ...area, enabled: index > 0 }));

    await renderApp({ areas, settings: { appearance: 'outline' } });

    expect(screen.getByText('2 areas enabled · Outline')).toBeOnTheScreen();
});

test('the empty state leads to detection', async () => {
    await renderApp();

    await pressButton('Find ghost touches');

    expect(screen.getByText(/Place the phone flat and don’t touch it/)).toBeOnTheScreen();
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

test('a second crash is explained on Home while the app is open', async () => {
    const { fake } = await renderApp({ areas: buildAreas(1), state: 'active' });

    await act(async () => {
        fake.crashService();
        fake.crashService();
    });

    expect(screen.getByText('Blocking stopped')).toBeOnTheScreen();
});
