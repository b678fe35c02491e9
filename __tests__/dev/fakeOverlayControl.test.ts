import { buildArea } from '../../dev/builders';
import { FakeOverlayControl } from '../../dev/fakeOverlayControl';
import { createSeed } from '../../dev/seed';
import transitions from '../../fixtures/transitions.json';

const INSIDE_AREA = { x: 195, y: 300 };

function createFake(options = {}) {
    return new FakeOverlayControl(createSeed({ areas: [buildArea()], state: 'active', ...options }).deviceState);
}

function recordEvents(fake, eventName) {
    const listener = jest.fn();
    fake.addListener(eventName, listener);
    return listener;
}

beforeEach(() => jest.useFakeTimers());

test.each(transitions)(
    '$from to $command with permission $hasPermission and enabled area $hasEnabledArea ends in $to with error $error',
    async ({ from, command, hasPermission, hasEnabledArea, to, error }) => {
        const fake = createFake({
            state: from,
            permissions: { overlay: hasPermission },
            areas: [buildArea({ enabled: hasEnabledArea })],
        });

        const errorCode = await fake.setState(command).then(
            () => null,
            rejection => rejection.code,
        );

        expect({ to: fake.getSnapshot().status.state, error: errorCode }).toEqual({ to, error });
    },
);

test('a window covers its area within the usable region', () => {
    expect(createFake().getWindows()[0].bounds).toEqual({
        x: 292 / 3,
        y: 229,
        width: expect.closeTo(586 / 3),
        height: 189,
    });
});

test('only a touch inside an area is absorbed and counted', async () => {
    const fake = createFake({ isCharging: true });

    expect([fake.touchDisplay(INSIDE_AREA), fake.touchDisplay({ x: 5, y: 300 })]).toEqual(['absorbed', 'delivered']);
    expect(await fake.getBlockedTouchCounts()).toMatchObject([{ areaId: 'area-1', count: 1, chargingCount: 1 }]);
});

test('a suspension ends when the activity pauses', async () => {
    const fake = createFake();
    await fake.setSuspended(true);
    expect(fake.getWindows()).toEqual([]);

    fake.pauseActivity();

    expect(fake.getWindows()).toHaveLength(1);
});

test('a rejected call changes nothing and affects only the next call', async () => {
    const fake = createFake();
    fake.rejectNextCall('setState', 'WRITE_FAILED');

    await expect(fake.setState('off')).rejects.toMatchObject({ code: 'WRITE_FAILED' });
    expect(fake.getTileState()).toBe('Active');
    await fake.setState('off');
    expect(fake.getTileState()).toBe('Off');
});

test('a deferred call takes effect when it is released', async () => {
    const fake = createFake();
    const releaseCall = fake.deferNextCall('setState');
    const pendingCall = fake.setState('off');
    await jest.advanceTimersByTimeAsync(1000);
    expect(fake.getTileState()).toBe('Active');

    releaseCall();
    await pendingCall;

    expect(fake.getTileState()).toBe('Off');
});

test('an automatic resume survives a snapshot', () => {
    const fake = createFake({ settings: { autoResumeSec: 15 } });
    fake.tapTile();
    const restoredFake = new FakeOverlayControl(JSON.parse(JSON.stringify(fake.getSnapshot())));

    jest.advanceTimersByTime(14_999);
    expect(restoredFake.getTileState()).toBe('Paused');
    jest.advanceTimersByTime(1);
    expect(restoredFake.getTileState()).toBe('Active');
});

test('a capture ends exactly once, at its deadline', async () => {
    const fake = createFake();
    const onCaptureEnded = recordEvents(fake, 'captureEnded');
    await fake.startCapture(60);

    jest.advanceTimersByTime(60_000);
    await fake.stopCapture();

    expect(onCaptureEnded.mock.calls).toEqual([[{ status: 'completed', reason: 'deadline', elapsedMs: 60_000 }]]);
});

test('revoking the permission turns blocking off and reports it', () => {
    const fake = createFake();
    const onPermissionLost = recordEvents(fake, 'permissionLost');

    fake.revokePermission();

    expect(onPermissionLost).toHaveBeenCalledTimes(1);
    expect(fake.getSnapshot().status).toMatchObject({ state: 'off', offReason: 'permissionLost' });
});

test.each([
    [600_000, 'Off'],
    [600_001, 'Active'],
])('a second crash after %i ms leaves the tile %s', (delayMs, expectedTileState) => {
    const fake = createFake();
    fake.crashService();
    jest.advanceTimersByTime(delayMs);

    fake.crashService();

    expect(fake.getTileState()).toBe(expectedTileState);
});

test.each([
    [true, 'Active'],
    [false, 'Off'],
])('a reboot with startOnBoot %s leaves the tile %s', (startOnBoot, expectedTileState) => {
    const fake = createFake({ settings: { startOnBoot } });

    fake.rebootDevice();

    expect(fake.getTileState()).toBe(expectedTileState);
});

test('the floating button leaves an edge that an area covers', () => {
    const rightEdge = buildArea({ x: 0.9, y: 0, width: 0.1, height: 1 });

    expect(createFake({ areas: [rightEdge], settings: { floatingButton: true } }).getFloatingButton().bounds.x).toBe(0);
});
