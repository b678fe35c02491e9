import { screen } from '@testing-library/react-native';
import { buildArea, buildAreas, createDisplayGeometry, readStoredValue, renderApp } from '../support';
import { pressControl } from '../support/interactions';

const GESTURE_GEOMETRY = createDisplayGeometry(undefined, 'gestures');

test('the switch of an area removes its window', async () => {
    const { fake } = await renderApp({ areas: buildAreas(2), state: 'active' });

    await pressControl('switch', /Area 1/);

    expect(fake.getWindows()).toMatchObject([{ areaId: 'area-2' }]);
});

test('disabling the last enabled area turns blocking off and says so', async () => {
    await renderApp({ areas: [buildArea()], state: 'active' });

    await pressControl('switch', /Area 1/);

    expect(screen.getByText('Blocking is off')).toBeOnTheScreen();
    expect(screen.getByText('No area is enabled, so blocking is now off.')).toBeOnTheScreen();
});

test('enabling an area beyond 70% coverage is refused', async () => {
    await renderApp({ areas: [buildArea({ x: 0, y: 0, width: 1, height: 0.8, enabled: false })] });

    await pressControl('switch', /Area 1/);

    expect(screen.getByText(/at most 70% of the screen/)).toBeOnTheScreen();
    expect(screen.getByRole('switch', { name: /Area 1/ })).not.toBeChecked();
});

test('the map has a text description', async () => {
    await renderApp({ areas: [buildArea({ x: 0.9, y: 0, width: 0.1, height: 1 })] });

    expect(screen.getByLabelText('Screen map. Right edge, 39 by 756.')).toBeOnTheScreen();
});

test('a save after a navigation mode change blocks the same pixels', async () => {
    const { fake, sendToBackground, bringToForeground } = await renderApp({ areas: buildAreas(2), state: 'active' });
    const [expectedWindow] = fake.getWindows();
    await sendToBackground();
    fake.updateState({ displayGeometry: GESTURE_GEOMETRY });
    await bringToForeground();

    await pressControl('switch', /Area 2/);

    expect(await readStoredValue('displayGeometry')).toEqual(GESTURE_GEOMETRY);
    expect(fake.getWindows()).toEqual([expectedWindow]);
});

test('a navigation mode change alone does not clip the stored areas', async () => {
    const areas = [buildArea({ y: 0.9, height: 0.1 })];
    const { fake, restartApp } = await renderApp({ areas, displayGeometry: GESTURE_GEOMETRY });

    await restartApp(() => fake.updateState({ displayGeometry: createDisplayGeometry() }));

    expect(await readStoredValue('areas')).toEqual(areas);
});
