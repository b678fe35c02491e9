import { act, screen } from '@testing-library/react-native';
import { advanceTime, buildArea, readStoredValue, renderApp } from '../support';
import { pressButton, pressControl } from '../support/interactions';

test.each([
    ['off', 'Active', 'Blocking is on'],
    ['active', 'Paused', 'Blocking is paused'],
    ['paused', 'Active', 'Blocking is on'],
    ['paused', 'Off', 'Blocking is off'],
])('from %s, choosing %s shows "%s"', async (state, segment, expectedTitle) => {
    await renderApp({ areas: [buildArea()], state });

    await pressControl('radio', segment);

    expect(screen.getByText(expectedTitle)).toBeOnTheScreen();
});

test('with an enabled area and blocking off, Home says to choose Active', async () => {
    await renderApp({ areas: [buildArea()] });

    expect(screen.getByText('Choose Active to start blocking')).toBeOnTheScreen();
});

test('without an enabled area, Home does not say to choose Active', async () => {
    await renderApp({ areas: [buildArea({ enabled: false })] });

    expect(screen.queryByText('Choose Active to start blocking')).toBeNull();
});

test('Paused is refused from Off with the reason', async () => {
    await renderApp({ areas: [buildArea()] });

    await pressControl('radio', 'Paused');

    expect(screen.getByText(/nothing to pause/)).toBeOnTheScreen();
});

test('Active without an area offers to draw one', async () => {
    await renderApp();

    await pressControl('radio', 'Active');

    expect(screen.getByText('Nothing to block yet')).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Draw area' })).toBeOnTheScreen();
});

test('Active without the permission offers Grant', async () => {
    await renderApp({ areas: [buildArea()], permissions: { overlay: false } });
    await pressButton('Look around first');

    await pressControl('radio', 'Active');

    expect(screen.getByText('Blocking needs a permission')).toBeOnTheScreen();
});

test('a rejected change keeps the previous state and shows a message', async () => {
    const { fake } = await renderApp({ areas: [buildArea()] });
    fake.rejectNextCall('setState', 'SERVICE_START_REFUSED');

    await pressControl('radio', 'Active');

    expect(screen.getByRole('radio', { name: 'Off' })).toBeChecked();
    expect(screen.getByText(/Android didn’t let blocking start/)).toBeOnTheScreen();
});

test('a pending automatic resume counts down', async () => {
    await renderApp({ areas: [buildArea()], state: 'active', settings: { autoResumeSec: 60 } });

    await pressControl('radio', 'Paused');
    await advanceTime(15_000);

    expect(screen.getByText('Resumes in 0:45')).toBeOnTheScreen();
});

test('the stored settings cache the native state', async () => {
    const { fake } = await renderApp({ areas: [buildArea()], state: 'active' });

    await act(async () => fake.tapTile());

    expect(await readStoredValue('settings')).toMatchObject({ blockingState: 'paused' });
});

test('a tile change made without JavaScript shows on Home and survives the next save', async () => {
    const areas = [buildArea(), buildArea({ id: 'area-2', name: 'Area 2' })];
    const { fake, restartApp } = await renderApp({ areas, state: 'active' });

    await restartApp(() => fake.tapTile());
    await pressControl('switch', /Area 2/);

    expect(screen.getByText('Blocking is paused')).toBeOnTheScreen();
    expect(fake.getTileState()).toBe('Paused');
});
