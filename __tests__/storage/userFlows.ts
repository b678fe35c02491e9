import AsyncStorage from '@react-native-async-storage/async-storage';
import { screen } from '@testing-library/react-native';
import { advanceTime, buildAreas, buildRun, readStoredValue } from '../support';
import { createCluster, emitTaps, seedRun } from '../support/detectionDriver';
import { dragPointer } from '../support/editorDriver';
import { pressButton, pressControl } from '../support/interactions';

export const SAVED_AREAS = buildAreas(2);

const POINTS = createCluster({ x: 0.2, y: 0.8 });
const FULL_HISTORY = [1, 2, 3, 4, 5].map(number => buildRun({ id: `run-${number}` }));

/** An earlier fault may have kept the control from appearing. */
async function pressControlIfShown(role, name) {
    if (screen.queryByRole(role, { name }) !== null) {
        await pressControl(role, name);
    }
}

async function countStoredAreas() {
    return (await readStoredValue('areas')).length;
}

function isHomeShown() {
    return screen.queryByText('Areas · 2 of 10') !== null;
}

/** Each flow starts on Home with `SAVED_AREAS`. One without `performSteps` is the launch itself. */
export const USER_FLOWS = [
    { name: 'the launch', seed: { state: 'active' }, hasSucceeded: isHomeShown },
    {
        name: 'a launch that repairs every key',
        seed: { state: 'active', storage: { areas: '[{', displayGeometry: '7', runs: '[', schemaVersion: 'x' } },
        hasSucceeded: isHomeShown,
    },
    {
        name: 'a launch after process death during a run',
        seed: { runs: [buildRun({ status: 'running' })], storage: { 'samples:orphan': [] } },
        hasSucceeded: isHomeShown,
    },
    {
        name: 'drawing an area, saving it and choosing Active',
        async performSteps() {
            await pressButton('Edit areas');
            await dragPointer({ x: 50, y: 600 }, { x: 150, y: 700 });
            await pressButton('Save');
            await pressControlIfShown('radio', 'Active');
        },
        hasSucceeded: fake => fake.getWindows().length === 3,
    },
    {
        name: 'disabling an area and pausing',
        seed: { state: 'active' },
        async performSteps() {
            await pressControl('switch', /Area 1/);
            await pressControl('radio', 'Paused');
        },
        hasSucceeded: fake => fake.getTileState() === 'Paused' && !fake.getSnapshot().mirror.areas[0].enabled,
    },
    {
        name: 'changing two settings',
        seed: { state: 'active' },
        async performSteps() {
            await pressButton('Open settings');
            await pressControl('radio', 'Outline');
            await pressControl('switch', /Floating button/);
        },
        hasSucceeded: fake => fake.getWindows()[0].appearance === 'outline' && fake.getFloatingButton() !== null,
    },
    {
        name: 'finishing a sixth run and accepting its suggestion',
        seed: { runs: FULL_HISTORY, storage: { 'samples:run-5': [] } },
        async performSteps(fake) {
            await pressButton(/Find ghost touches/);
            await pressButton('Start');
            if (fake.capture !== null) {
                await emitTaps(fake, POINTS);
                await advanceTime(5000);
                await emitTaps(fake, POINTS);
                fake.endCapture();
                await advanceTime();
            }
            await pressControlIfShown('button', 'Accept Bottom left');
        },
        hasSucceeded: async () =>
            (await countStoredAreas()) === 3 && (await readStoredValue('runs'))[0].touchCount === 20,
    },
    {
        name: 'opening an earlier run and ignoring its suggestion',
        seed: seedRun(POINTS),
        async performSteps() {
            await pressButton(/Find ghost touches/);
            await pressButton(/^10 touches/);
            await pressControlIfShown('button', /^Ignore/);
        },
        hasSucceeded: async () => (await readStoredValue('suggestions:run-1'))?.[0].accepted === false,
    },
    {
        name: '"Delete all data"',
        seed: { state: 'active', ...seedRun(POINTS) },
        async performSteps() {
            await pressButton('Open settings');
            await pressButton(/Delete all data/);
            await pressButton('Delete');
        },
        hasSucceeded: async () => (await AsyncStorage.getAllKeys()).length === 0,
    },
];
