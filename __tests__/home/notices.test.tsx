import { act, screen } from '@testing-library/react-native';
import { buildArea, buildAreas, createDisplayGeometry, renderApp } from '../support';
import { pressButton } from '../support/interactions';

test.each([
    ['crashed', 'Blocking stopped'],
    ['startRefused', 'Blocking couldn’t start'],
    ['restarted', 'Off since the restart'],
])('the off reason %s is explained', async (offReason, expectedTitle) => {
    await renderApp({ areas: [buildArea()], offReason });

    expect(screen.getByText(expectedTitle)).toBeOnTheScreen();
});

test('"Turn on" restores blocking after a crash', async () => {
    await renderApp({ areas: [buildArea()], offReason: 'crashed' });

    await pressButton('Turn on');

    expect(screen.getByText('Blocking is on')).toBeOnTheScreen();
    expect(screen.queryByText('Blocking stopped')).toBeNull();
});

test('blocking without the notification permission offers to allow it', async () => {
    const { fake } = await renderApp({ areas: [buildArea()], state: 'active', permissions: { notifications: false } });

    await pressButton('Allow');

    expect(fake.getCalls('openPermissionSettings')).toEqual([['notifications']]);
});

test('a panel with another aspect ratio says that nothing is blocked on it', async () => {
    await renderApp({
        areas: [buildArea()],
        beforeLaunch: fake => fake.updateState({ displayGeometry: createDisplayGeometry({ width: 700, height: 840 }) }),
    });

    expect(screen.getByText('Your areas are on the other screen')).toBeOnTheScreen();
});

test('a second crash is explained on Home while the app is open', async () => {
    const { fake } = await renderApp({ areas: buildAreas(1), state: 'active' });

    await act(async () => {
        fake.crashService();
        fake.crashService();
    });

    expect(screen.getByText('Blocking stopped')).toBeOnTheScreen();
});
