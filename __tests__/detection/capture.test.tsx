import { act, fireEvent, screen } from '@testing-library/react-native';
import { advanceTime, buildArea, pressBack } from '../support';
import {
    createCluster,
    emitTaps,
    endRun,
    openSetup,
    pressStart,
    readNewestRun,
    startRun,
} from '../support/detectionDriver';

const mockRecordCommit = jest.fn();

jest.mock('../../src/screens/Capture/CaptureScreen', () => {
    const { Profiler } = require('react');
    const { CaptureScreen } = jest.requireActual('../../src/screens/Capture/CaptureScreen');
    return {
        CaptureScreen: props => (
            <Profiler id="capture" onRender={mockRecordCommit}>
                <CaptureScreen {...props} />
            </Profiler>
        ),
    };
});

const POINTS = createCluster({ x: 0.2, y: 0.8 });
const ACTIVE_BLOCKING = { areas: [buildArea()], state: 'active' };

test('the countdown and the count are live', async () => {
    const { fake } = await startRun();
    await emitTaps(fake, POINTS);
    await advanceTime(13_000);

    expect(screen.getByRole('timer')).toHaveTextContent('0:4710 touches so far');
});

test('the screen has no control', async () => {
    await startRun();

    expect(screen.queryAllByRole(/button|radio|switch|link/)).toEqual([]);
});

test('Back does not end the run', async () => {
    const { fake } = await startRun();
    await pressBack();

    expect(screen.getByRole('timer')).toBeOnTheScreen();
    expect(fake.capture).not.toBeNull();
});

test('Back from the result returns to the set-up, which lists the run', async () => {
    const { fake } = await startRun({ isCharging: true });
    await endRun(fake);
    await pressBack();

    expect(screen.getByText('Today · 1 min · charging')).toBeOnTheScreen();
});

test('the screen reader action stops the run', async () => {
    await startRun();
    fireEvent(screen.getByRole('timer'), 'accessibilityAction', { nativeEvent: { actionName: 'stop' } });
    await advanceTime();

    expect(screen.getByText('Run cancelled')).toBeOnTheScreen();
});

test.each(['volumeKey', 'interrupted'])('a run ended by %s is cancelled, with its partial results', async reason => {
    const { fake } = await startRun();
    await emitTaps(fake, POINTS);
    await advanceTime(41_000);
    await endRun(fake, reason);

    expect(screen.getByText('The run ended after 0:41 of 1 min.')).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Accept Bottom left' })).toBeOnTheScreen();
    expect((await readNewestRun()).run).toMatchObject({ status: 'cancelled', touchCount: 10 });
});

test('leaving the app cancels the run', async () => {
    const { sendToBackground } = await startRun();
    await sendToBackground();

    expect((await readNewestRun()).run.status).toBe('cancelled');
});

test('the windows are removed during a run and restored after it', async () => {
    const { fake } = await startRun(ACTIVE_BLOCKING);
    expect(fake.getWindows()).toHaveLength(0);

    await advanceTime(60_000);
    expect(fake.getWindows()).toHaveLength(1);
});

test('unmounting stops the capture', async () => {
    const { fake } = await startRun(ACTIVE_BLOCKING);
    screen.unmount();
    await advanceTime();

    expect(fake.getWindows()).toHaveLength(1);
});

test('unmounting while startCapture is pending stops the capture once it starts', async () => {
    const { fake } = await openSetup(ACTIVE_BLOCKING);
    const releaseCall = fake.deferNextCall('startCapture');
    await pressStart();
    screen.unmount();
    releaseCall();
    await advanceTime();

    expect(fake.getCalls('stopCapture')).toHaveLength(1);
    expect(fake.getWindows()).toHaveLength(1);
});

test('the screen renders at most 4 times a second at 200 taps a second', async () => {
    const { fake } = await startRun();
    await advanceTime(1000);
    mockRecordCommit.mockClear();
    for (let step = 0; step < 400; step++) {
        await emitTaps(fake, [{ x: step / 400, y: 0.5 }]);
        await advanceTime(5);
    }

    expect(screen.getByText('400 touches so far')).toBeOnTheScreen();
    expect(mockRecordCommit.mock.calls.length).toBeLessThanOrEqual(8);
});

test('a run above the cap stores at most 4,000 samples and the exact count', async () => {
    const { fake } = await startRun();
    await act(async () => createCluster({ x: 0.2, y: 0.8 }, 30_000).forEach(point => fake.emitTap(point)));
    await endRun(fake);

    const { run, samples } = await readNewestRun();
    expect(run.touchCount).toBe(30_000);
    expect(samples.length).toBeLessThanOrEqual(4000);
    expect(screen.getByText('About 30,000 touches')).toBeOnTheScreen();
});
