import { screen } from '@testing-library/react-native';
import { advanceTime, buildArea, getCurrentEpochDay, renderApp } from '../support';
import { pressButton } from '../support/interactions';

function buildCount(overrides) {
    return { epochDay: getCurrentEpochDay(), areaId: 'area-1', count: 1284, chargingCount: 0, ...overrides };
}

async function openBlockedTouches(blockedTouchCounts) {
    await renderApp({ areas: [buildArea()], blockedTouchCounts });
    await pressButton(/^Blocked touches/);
}

test('Home shows today’s count', async () => {
    await renderApp({ areas: [buildArea()], blockedTouchCounts: [buildCount()] });

    expect(screen.getByRole('button', { name: 'Blocked touches, 1,284 today' })).toBeOnTheScreen();
});

test('the count follows touches absorbed while Home is open', async () => {
    const { fake } = await renderApp({ areas: [buildArea()], state: 'active' });

    fake.touchDisplay({ x: 195, y: 320 });
    await advanceTime(5000);

    expect(screen.getByText('Drawn · 1 today')).toBeOnTheScreen();
});

test('the first day has an empty state', async () => {
    await openBlockedTouches([]);

    expect(screen.getByText('Nothing blocked this week')).toBeOnTheScreen();
});

test('the touches of a deleted area stay in the total', async () => {
    await openBlockedTouches([buildCount({ count: 10 }), buildCount({ areaId: 'deleted-area', count: 7 })]);

    expect(screen.getByText('17')).toBeOnTheScreen();
    expect(screen.getByText('Deleted areas')).toBeOnTheScreen();
});

test('charger advice leads to the charger tip', async () => {
    await openBlockedTouches([buildCount({ count: 100, chargingCount: 82 })]);

    await pressButton(/Most happen while charging/);

    expect(screen.getByText(/change the charger/)).toBeOnTheScreen();
});

test('a rising count advises a new run', async () => {
    await openBlockedTouches([buildCount({ epochDay: getCurrentEpochDay() - 13, count: 100 }), buildCount()]);

    expect(screen.getByText('The fault may be getting worse')).toBeOnTheScreen();
});

test('unreadable counts show a failure instead of zero', async () => {
    const { fake } = await renderApp({ areas: [buildArea()] });
    fake.rejectNextCall('getBlockedTouchCounts', 'WRITE_FAILED');

    await pressButton(/^Blocked touches/);

    expect(screen.getByText('Couldn’t read the counts')).toBeOnTheScreen();
});
