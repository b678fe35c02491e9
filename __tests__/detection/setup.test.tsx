import { act, screen } from '@testing-library/react-native';
import { advanceTime, buildArea, createDisplayGeometry } from '../support';
import { pressButton } from '../support/interactions';
import { createCluster, openResult, openSetup, pressStart, seedRun, startRun } from '../support/detectionDriver';

test.each([
    ['1 min', 60],
    ['5 min', 300],
    ['10 min', 600],
])('%s starts a capture of %i s', async (durationLabel, durationSec) => {
    const { fake } = await startRun({ durationLabel });

    expect(fake.getCalls('startCapture')).toEqual([[durationSec]]);
});

test('without the permission, Grant opens the system page and then Start is enabled', async () => {
    const { fake, sendToBackground, bringToForeground } = await openSetup();
    await sendToBackground();
    fake.revokePermission();
    await bringToForeground();
    expect(screen.getByRole('button', { name: 'Start' })).toBeDisabled();

    await pressButton('Grant');
    await sendToBackground();
    fake.setPermissions({ overlay: true });
    await bringToForeground();

    expect(fake.getCalls('openPermissionSettings')).toEqual([['overlay']]);
    expect(screen.getByRole('button', { name: 'Start' })).toBeEnabled();
});

test('a refused capture returns to the set-up with the reason', async () => {
    const { fake } = await openSetup();
    fake.rejectNextCall('startCapture', 'CAPTURE_UNAVAILABLE');
    await pressStart();

    expect(screen.getByText(/Leave split screen/)).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Start' })).toBeOnTheScreen();
});

test('a permission revoked unnoticed is offered again after the refusal', async () => {
    const { fake } = await openSetup();
    await act(async () => fake.revokePermission());
    await pressStart();

    expect(screen.getByRole('button', { name: 'Grant' })).toBeOnTheScreen();
});

test('a run is refused while the areas belong to another panel', async () => {
    await openSetup({
        areas: [buildArea()],
        beforeLaunch: fake => fake.updateState({ displayGeometry: createDisplayGeometry({ width: 700, height: 800 }) }),
    });

    expect(screen.getByText(/Switch to that screen/)).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Start' })).toBeDisabled();
});

test('an earlier run reopens', async () => {
    await openResult(seedRun(createCluster({ x: 0.2, y: 0.8 })));

    expect(screen.getByLabelText('Touches: 10')).toBeOnTheScreen();
});

test('"Try a longer run" preselects the next duration', async () => {
    await startRun({ durationLabel: '5 min' });
    await advanceTime(300_000);
    await pressButton('Try a longer run');

    expect(screen.getByRole('radio', { name: '10 min' })).toBeChecked();
});
