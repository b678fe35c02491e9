import AsyncStorage from '@react-native-async-storage/async-storage';
import { screen } from '@testing-library/react-native';
import fixture from '../../fixtures/async-storage-v1.json';
import { DARK_PALETTE } from '../../src/theme/palette';
import { createCluster, emitTaps, endRun, pressStart, readNewestRun } from '../support/detectionDriver';
import { readStoredValue, renderApp } from '../support';
import { pressButton } from '../support/interactions';

const [COMPLETED_RUN] = fixture.runs;

/** The mirror starts empty, so whatever blocks came from the fixture. */
function openFixture() {
    const { blockingState: state, floatingX, floatingY } = fixture.settings;
    return renderApp({
        storage: fixture,
        displayGeometry: fixture.displayGeometry,
        state,
        settings: { floatingX, floatingY },
    });
}

async function openRun(name) {
    await pressButton(/Find ghost touches/);
    await pressButton(name);
}

function getFieldNames(record) {
    return Object.keys(record).sort();
}

test('Home lists the version 1 areas', async () => {
    await openFixture();

    expect(screen.getByRole('switch', { name: /Top left/ })).not.toBeChecked();
    expect(screen.getByRole('switch', { name: /Bottom left/ })).toBeChecked();
});

test('the enabled version 1 area blocks its pixels with the stored appearance', async () => {
    const { fake } = await openFixture();

    const [{ bounds, appearance, tintOpacity }] = fake.getWindows();
    const boundsPx = Object.values(bounds).map(lengthDp => Math.round(lengthDp * fixture.displayGeometry.density));
    expect({ boundsPx, appearance, tintOpacity }).toEqual({
        boundsPx: [108, 1730, 162, 273],
        appearance: 'tint',
        tintOpacity: 0.25,
    });
});

test('the version 1 settings reach the native side', async () => {
    const { fake } = await openFixture();

    expect(fake.getSnapshot().settings).toEqual({
        floatingButton: true,
        notificationEnabled: false,
        startOnBoot: false,
        autoResumeSec: 300,
    });
});

test('the version 1 theme is applied', async () => {
    await openFixture();

    expect(screen.getByText('Blocking is on')).toHaveStyle({ color: DARK_PALETTE.text });
});

test('the completed version 1 run opens with its touches and decisions', async () => {
    await openFixture();

    await openRun(/^6 touches/);

    expect(screen.getByLabelText('Touches: 6')).toBeOnTheScreen();
    expect(screen.getByText('Accepted')).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: /^Undo/ })).toBeOnTheScreen();
    expect(screen.queryByText(/couldn’t be read/)).toBeNull();
});

test('the cancelled version 1 run opens with its elapsed time', async () => {
    await openFixture();

    await openRun(/cancelled after 0:12/);

    expect(screen.getByText('The run ended after 0:12 of 5 min.')).toBeOnTheScreen();
});

test('opening the version 1 data changes none of it', async () => {
    await openFixture();

    await openRun(/^6 touches/);

    const keys = await AsyncStorage.getAllKeys();
    const entries = await Promise.all(keys.map(async key => [key, await readStoredValue(key)]));
    expect(Object.fromEntries(entries)).toEqual(fixture);
});

test('a new run, its suggestion and the accepted area are written with the version 1 fields', async () => {
    const { fake } = await openFixture();
    await pressButton(/Find ghost touches/);
    await pressStart();
    await emitTaps(fake, createCluster({ x: 0.81, y: 0.21 }));
    await endRun(fake);

    await pressButton('Accept Top right');

    const { run, samples, suggestions } = await readNewestRun();
    const area = (await readStoredValue('areas')).at(-1);
    const [expectedSample] = fixture[`samples:${COMPLETED_RUN.id}`];
    const [expectedSuggestion] = fixture[`suggestions:${COMPLETED_RUN.id}`];
    expect([run, samples[0], suggestions[0], area].map(getFieldNames)).toEqual(
        [COMPLETED_RUN, expectedSample, expectedSuggestion, fixture.areas[0]].map(getFieldNames),
    );
});
