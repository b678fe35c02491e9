import { act, screen } from '@testing-library/react-native';
import { getByGestureTestId } from 'react-native-gesture-handler/jest-utils';
import { advanceTime } from '../support';
import { readNewestRun, startRun } from '../support/detectionDriver';

const CALLBACK_NAMES = { down: 'onTouchesDown', move: 'onTouchesMove', up: 'onTouchesUp' };

let fake;

/** Delivers one pointer event as the activity does: as a sample first, and then to the gesture. */
async function emitPointerEvent(action, pointerId, offsetDp = 0) {
    const point = { x: 30 + pointerId * 40 + offsetDp, y: 418 };
    await act(async () => {
        fake.emitSample({ action, pointerId, x: point.x / 390, y: 0.5 });
        const { config } = getByGestureTestId('capture-surface');
        config[CALLBACK_NAMES[action]]({ changedTouches: [{ id: pointerId, ...point }] });
    });
}

async function pressPointers(...pointerIds) {
    for (const pointerId of pointerIds) {
        await emitPointerEvent('down', pointerId);
    }
}

describe('one second into a run', () => {
    beforeEach(async () => {
        ({ fake } = await startRun());
        await advanceTime(1000);
    });

    test('two fingers stop the run after 3 s and no sooner', async () => {
        await pressPointers(0);
        await advanceTime(200);
        await pressPointers(1);
        await advanceTime(2999);
        expect(fake.capture).not.toBeNull();

        await advanceTime(1);
        expect(screen.getByText('Run cancelled')).toBeOnTheScreen();
    });

    test('the two fingers are neither counted nor stored', async () => {
        await pressPointers(0, 1);
        await emitPointerEvent('move', 0, 5);
        await advanceTime(3000);

        expect(await readNewestRun()).toMatchObject({ run: { touchCount: 0 }, samples: [] });
    });

    test('the hold shows its progress until a finger lifts', async () => {
        await pressPointers(0, 1);
        await advanceTime(1000);
        expect(screen.getByRole('progressbar')).toBeOnTheScreen();

        await emitPointerEvent('up', 1);
        await advanceTime(5000);
        expect(screen.queryByRole('progressbar')).toBeNull();
        expect(fake.capture).not.toBeNull();
    });

    test('the hold works among 5 ghost taps a second, which stay counted', async () => {
        await pressPointers(0, 1);
        for (let tapIndex = 0; tapIndex < 15; tapIndex++) {
            await advanceTime(50);
            await emitPointerEvent('down', 2);
            await advanceTime(100);
            await emitPointerEvent('up', 2);
            await advanceTime(50);
        }

        expect((await readNewestRun()).run).toMatchObject({ status: 'cancelled', touchCount: 15 });
    });

    test('the hold works beside a stuck pointer, which stays recorded', async () => {
        await pressPointers(5);
        await advanceTime(4000);
        await pressPointers(0, 1);
        await advanceTime(3000);

        expect(await readNewestRun()).toMatchObject({ run: { status: 'cancelled' }, samples: [{ pointerId: 5 }] });
    });

    test('a ghost pointer that sticks during the hold does not end the hold', async () => {
        await pressPointers(0, 1);
        await advanceTime(1000);
        await pressPointers(2);
        await advanceTime(2000);

        expect((await readNewestRun()).run).toMatchObject({ status: 'cancelled', touchCount: 1 });
    });

    test('five pointers that land together and stay down do not stop the run', async () => {
        await pressPointers(0, 1, 2, 3, 4);
        await advanceTime(10_000);

        expect(fake.capture).not.toBeNull();
    });

    test('the last two of five stuck pointers do not stop the run', async () => {
        await pressPointers(0, 1, 2, 3, 4);
        await advanceTime(4000);
        for (const pointerId of [0, 1, 2]) {
            await emitPointerEvent('up', pointerId);
        }
        await advanceTime(4000);

        expect(fake.capture).not.toBeNull();
    });

    test('two pointers that land 400 ms apart do not stop the run', async () => {
        await pressPointers(0);
        await advanceTime(400);
        await pressPointers(1);
        await advanceTime(5000);

        expect(fake.capture).not.toBeNull();
    });

    test('a pair with a drifting pointer does not stop the run', async () => {
        await pressPointers(0, 1);
        await emitPointerEvent('move', 1, 30);
        await advanceTime(5000);

        expect(fake.capture).not.toBeNull();
    });
});

test('two pointers that are stuck from the start do not stop the run', async () => {
    ({ fake } = await startRun());
    await pressPointers(0, 1);
    await advanceTime(5000);

    expect(screen.getByText('2 touches so far')).toBeOnTheScreen();
});
