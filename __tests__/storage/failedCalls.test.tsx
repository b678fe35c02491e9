import AsyncStorage from '@react-native-async-storage/async-storage';
import { fireEvent, screen } from '@testing-library/react-native';
import * as formatting from '../../src/domain/formatting';
import { advanceTime, buildAreas, readStoredValue, renderApp } from '../support';
import { rejectNextWrite } from '../support/faultInjection';
import { pressButton, pressControl } from '../support/interactions';

const AREAS = buildAreas(2);

async function expectAreasInBothStores(fake, expectedAreas) {
    expect(await readStoredValue('areas')).toMatchObject(expectedAreas);
    expect(fake.getSnapshot().mirror.areas).toMatchObject(expectedAreas);
}

describe('a save', () => {
    test.each([
        ['AsyncStorage fails', rejectNextWrite],
        ['the bridge rejects', fake => fake.rejectNextCall('applyAreas', 'WRITE_FAILED')],
    ])('leaves both stores as they were when %s', async (_name, injectFault) => {
        const { fake } = await renderApp({ areas: AREAS });
        injectFault(fake);

        await pressControl('switch', /Area 1/);

        expect(screen.getByText(/Couldn’t save/)).toBeOnTheScreen();
        await expectAreasInBothStores(fake, AREAS);
    });

    test('succeeds after an earlier one failed', async () => {
        const { fake } = await renderApp({ areas: AREAS });
        rejectNextWrite();
        await pressControl('switch', /Area 1/);

        await pressControl('switch', /Area 2/);

        await expectAreasInBothStores(fake, [{ enabled: true }, { enabled: false }]);
    });

    test('builds on one that is still pending', async () => {
        const { fake } = await renderApp({ areas: AREAS });
        const releaseCall = fake.deferNextCall('applyAreas');
        await pressControl('switch', /Area 1/);

        fireEvent.press(screen.getByRole('switch', { name: /Area 2/ }));
        releaseCall();
        await advanceTime();

        await expectAreasInBothStores(fake, [{ enabled: false }, { enabled: false }]);
    });

    test('reaches the mirror at the next launch when the process dies between the two writes', async () => {
        const { fake, restartApp } = await renderApp({ areas: AREAS });
        fake.deferNextCall('applyAreas');
        await pressControl('switch', /Area 1/);

        await restartApp();

        await expectAreasInBothStores(fake, [{ enabled: false }, { enabled: true }]);
    });
});

describe('the launch', () => {
    test.each(['getStatus', 'getPermissions', 'getDisplayGeometry', 'getDeviceInfo'])(
        'recovers through "Try again" when %s rejects',
        async method => {
            await renderApp({ areas: AREAS, beforeLaunch: fake => fake.rejectNextCall(method, 'WRITE_FAILED') });
            expect(screen.getByText('Couldn’t open your data')).toBeOnTheScreen();

            await pressButton('Try again');

            expect(screen.getByText('Areas · 2 of 10')).toBeOnTheScreen();
        },
    );

    test('writes nothing when AsyncStorage cannot be read', async () => {
        const { fake } = await renderApp({
            areas: AREAS,
            beforeLaunch: () => jest.spyOn(AsyncStorage, 'getItem').mockRejectedValueOnce(new Error('I/O error')),
        });

        expect(screen.getByText('Couldn’t open your data')).toBeOnTheScreen();
        await expectAreasInBothStores(fake, AREAS);
    });

    test('keeps the mirror when it is needed and cannot be read', async () => {
        const { fake } = await renderApp({
            areas: AREAS,
            storage: { areas: '[{' },
            beforeLaunch: device => device.rejectNextCall('getMirroredAreas', 'WRITE_FAILED'),
        });

        await pressButton('Try again');

        await expectAreasInBothStores(fake, AREAS);
    });

    test.each(['applySettings', 'applyAreas'])('offers Retry when the resend through %s rejects', async method => {
        await renderApp({ areas: AREAS, beforeLaunch: fake => fake.rejectNextCall(method, 'WRITE_FAILED') });
        expect(screen.getByText('Blocking may be out of date')).toBeOnTheScreen();

        await pressButton('Retry');

        expect(screen.queryByText('Blocking may be out of date')).toBeNull();
    });
});

test('a render error shows the recovery screen while blocking continues', async () => {
    console.error = jest.fn();
    const formatCount = jest.spyOn(formatting, 'formatCount').mockImplementation(() => {
        throw new Error('Injected render error');
    });
    const { fake } = await renderApp({ areas: AREAS, state: 'active' });
    expect(screen.getByText('Something went wrong')).toBeOnTheScreen();
    expect(fake.getWindows()).toHaveLength(2);

    formatCount.mockRestore();
    await pressButton('Try again');

    expect(screen.getByText('Blocking is on')).toBeOnTheScreen();
});
