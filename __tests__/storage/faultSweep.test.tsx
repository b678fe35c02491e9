import AsyncStorage from '@react-native-async-storage/async-storage';
import { screen } from '@testing-library/react-native';
import { AccessibilityInfo } from 'react-native';
import { getDowns } from '../../src/domain/detection/touchSample';
import { getServiceSettings } from '../../src/domain/settings';
import { readStoredValue, renderApp } from '../support';
import { injectFault } from '../support/faultInjection';
import { SAVED_AREAS, USER_FLOWS } from './userFlows';

const SWEEP_TIMEOUT_MS = 180_000;
const FAILURE_TEXT = /^Couldn’t |isn’t saved/;

function isFailureReported() {
    const toasts = jest.mocked(AccessibilityInfo.announceForAccessibility).mock.calls.flat();
    return toasts.some(toast => FAILURE_TEXT.test(toast)) || screen.queryAllByText(FAILURE_TEXT).length > 0;
}

async function expectStoresToMatch(fake) {
    const { mirror, settings: nativeSettings } = fake.getSnapshot();
    const areas = await readStoredValue('areas');
    const settings = await readStoredValue('settings');
    expect(areas.map(area => area.id)).toEqual(expect.arrayContaining(SAVED_AREAS.map(area => area.id)));
    expect(mirror).toMatchObject({ areas, appearance: settings.appearance });
    expect(nativeSettings).toEqual(getServiceSettings(settings));
}

async function expectRunsToMatchSamples() {
    for (const run of await readStoredValue('runs')) {
        expect(run.status).not.toBe('running');
        expect(getDowns((await readStoredValue(`samples:${run.id}`)) ?? [])).toHaveLength(run.touchCount);
    }
}

/** Runs `flow` with one fault, then restarts without it. Resolves to the failed method, or null past the last call. */
async function checkFlow({ name, seed, performSteps, hasSucceeded }, kind, faultIndex) {
    let fault;
    const startFault = device => (fault = injectFault(device, kind, faultIndex));
    const { fake, restartApp } = await renderApp({
        areas: SAVED_AREAS,
        ...seed,
        beforeLaunch: performSteps ? undefined : startFault,
    });
    jest.mocked(AccessibilityInfo.announceForAccessibility).mockClear();
    if (performSteps) {
        startFault(fake);
        await performSteps(fake);
    }
    fault.removeFault();

    try {
        const isSuccess = await hasSucceeded(fake);
        if (fault.failedMethod === null) {
            expect(isSuccess).toBe(true);
        } else if (kind !== 'processDeath') {
            expect(isSuccess || isFailureReported()).toBe(true);
        }
        await restartApp();
        if (name === '"Delete all data"' && isSuccess) {
            expect(fake.getSnapshot().mirror.areas).toEqual([]);
        } else {
            await expectStoresToMatch(fake);
            await expectRunsToMatchSamples();
        }
    } catch (error) {
        error.message = `With ${kind} at call ${faultIndex}, ${fault.failedMethod}:\n${error.message}`;
        throw error;
    }
    screen.unmount();
    await AsyncStorage.clear();
    return fault.failedMethod;
}

describe.each(USER_FLOWS)('$name', flow => {
    test.each([
        ['succeeds or reports a failure, and loses nothing, whichever call rejects', 'rejection'],
        ['succeeds or reports a failure, and loses nothing, whenever the disk fills', 'fullDisk'],
        ['loses nothing, whenever the process dies', 'processDeath'],
    ])(
        '%s',
        async (_name, kind) => {
            let faultIndex = 0;
            while ((await checkFlow(flow, kind, faultIndex)) !== null) {
                faultIndex++;
            }

            expect(faultIndex).toBeGreaterThan(0);
        },
        SWEEP_TIMEOUT_MS,
    );
});
