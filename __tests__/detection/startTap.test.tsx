import { fireEvent, screen } from '@testing-library/react-native';
import { emitTaps, endRun, openSetup, pressStart, readNewestRun } from '../support/detectionDriver';

/** The center of the usable region, in dp of the display. */
const START_TAP = { pageX: 195, pageY: 418 };

test.each([
    ['at once on Start is dropped', { x: 0.5, y: 0.5, t: 150 }, 0],
    ['at once elsewhere is recorded', { x: 0.9, y: 0.5, t: 150 }, 1],
    ['later on the same spot is recorded', { x: 0.5, y: 0.5, t: 900 }, 1],
])('a tap %s', async (_description, tap, expectedTouchCount) => {
    const { fake } = await openSetup();
    fireEvent(screen.getByRole('button', { name: 'Start' }), 'pressIn', { nativeEvent: START_TAP });
    await pressStart();

    await emitTaps(fake, [tap]);
    await endRun(fake);

    expect(await readNewestRun()).toMatchObject({ run: { touchCount: expectedTouchCount } });
});
