import AsyncStorage from '@react-native-async-storage/async-storage';
import { fireEvent, screen } from '@testing-library/react-native';
import { getUsableRect } from '../../src/domain/displayGeometry';
import { containsPoint } from '../../src/domain/geometry';
import { buildArea, buildAreas, createDisplayGeometry, pressBack, readStoredValue } from '../support';
import { createCluster, openNewestRun, openResult, seedRun } from '../support/detectionDriver';
import { rejectWrites } from '../support/faultInjection';
import { pressButton, pressControl } from '../support/interactions';

const LEFT_POINTS = createCluster({ x: 0.16, y: 0.81 }, 12);
const RIGHT_POINTS = createCluster({ x: 0.81, y: 0.81 }, 8);
const SEED = seedRun([...LEFT_POINTS, ...RIGHT_POINTS]);
const TOP_AREA = buildArea({ x: 0, y: 0, width: 1, height: 0.69 });

async function reopenResult({ restartApp }, whileStopped) {
    await restartApp(whileStopped);
    await pressButton(/Find ghost touches/);
    await openNewestRun();
}

describe('Accept', () => {
    test('Save returns to the result while a suggestion remains', async () => {
        await openResult(SEED);
        await pressButton('Accept Bottom left');
        await pressButton('Save');

        expect(screen.getByText('Accepted')).toBeOnTheScreen();
        expect(screen.getByRole('button', { name: 'Accept the rest' })).toBeOnTheScreen();
    });

    test('Save returns to Home when the other suggestion is ignored', async () => {
        await openResult(SEED);
        await pressButton('Ignore Bottom right');
        await pressButton('Accept Bottom left');
        await pressButton('Save');

        expect(screen.getByRole('button', { name: 'Edit areas' })).toBeOnTheScreen();
    });

    test('Accept all creates an area for each suggestion', async () => {
        await openResult(SEED);
        await pressButton('Accept all');

        expect(await readStoredValue('areas')).toMatchObject([
            { name: 'Bottom left', source: 'detected' },
            { name: 'Bottom right', source: 'detected' },
        ]);
    });

    test('Accept and Accept all pressed together add no duplicate', async () => {
        await openResult(SEED);
        fireEvent.press(screen.getByRole('button', { name: 'Accept Bottom left' }));
        await pressButton('Accept all');

        expect(await readStoredValue('areas')).toHaveLength(1);
    });

    test('the decision survives a restart', async () => {
        const app = await openResult(SEED);
        await pressButton('Accept Bottom left');
        await reopenResult(app);

        expect(screen.getByText('Accepted')).toBeOnTheScreen();
    });

    test('a suggestion whose area was deleted is offered again', async () => {
        const app = await openResult(SEED);
        await pressButton('Accept Bottom left');
        await reopenResult(app, () => AsyncStorage.setItem('areas', '[]'));

        expect(screen.getByRole('button', { name: 'Accept Bottom left' })).toBeOnTheScreen();
    });

    test('an accepted Standard suggestion covers its Best fit counterpart', async () => {
        await openResult(SEED);
        await pressButton('Accept Bottom left');
        await pressBack();
        await pressControl('radio', 'Best fit');

        expect(screen.getByText('Already covered')).toBeOnTheScreen();
        expect(screen.queryByText('Accepted')).toBeNull();
    });
});

describe('Ignore', () => {
    test('is stored', async () => {
        await openResult(SEED);
        await pressButton('Ignore Bottom left');

        expect((await readStoredValue('suggestions:run-1'))[0].accepted).toBe(false);
    });

    test('can be undone', async () => {
        await openResult(SEED);
        await pressButton('Ignore Bottom left');
        await pressButton('Undo ignoring Bottom left');

        expect(screen.getByRole('button', { name: 'Accept Bottom left' })).toBeOnTheScreen();
    });
});

describe('existing areas', () => {
    const halfArea = buildArea({ name: 'Crack', x: 0, y: 0.7, width: 0.16, height: 0.3 });

    test('two areas that cover a suggestion together count', async () => {
        await openResult({ ...SEED, areas: [halfArea, { ...halfArea, id: 'area-2', x: 0.16 }] });

        expect(screen.getByText('Already covered')).toBeOnTheScreen();
    });

    test('a disabled area covers nothing', async () => {
        await openResult({ ...SEED, areas: [{ ...halfArea, width: 0.4, enabled: false }] });

        expect(screen.getByRole('button', { name: 'Accept Bottom left' })).toBeOnTheScreen();
    });

    test('Extend grows the overlapped area over the touches', async () => {
        await openResult({ ...SEED, areas: [halfArea] });
        await pressButton('Extend Crack');

        const areas = await readStoredValue('areas');
        expect(areas).toMatchObject([{ id: halfArea.id, name: 'Crack', x: 0, y: 0.7 }]);
        expect(LEFT_POINTS.filter(point => !containsPoint(areas[0], point))).toEqual([]);
    });
});

describe('limits', () => {
    test('at 10 areas Accept is refused with the reason', async () => {
        await openResult({ ...SEED, areas: buildAreas(10) });
        await pressButton('Accept Bottom left');

        expect(screen.getAllByText(/You can have up to 10 areas/)).toHaveLength(2);
        expect(await readStoredValue('areas')).toHaveLength(10);
    });

    test('at 9 areas Accept all adds the first suggestion and says so', async () => {
        await openResult({ ...SEED, areas: buildAreas(9) });
        await pressButton('Accept all');

        expect(screen.getByText(/Added 1 of 2/)).toBeOnTheScreen();
        expect((await readStoredValue('areas'))[9].name).toBe('Bottom left');
    });

    test('above 70% the area is added disabled, with the reason', async () => {
        await openResult({ ...SEED, areas: [TOP_AREA] });
        await pressButton('Accept Bottom left');

        expect(screen.getByText(/added disabled.*70%/)).toBeOnTheScreen();
        expect((await readStoredValue('areas'))[1].enabled).toBe(false);
    });

    test('above 70% Extend is refused', async () => {
        const area = { ...TOP_AREA, y: 0.1 };
        await openResult({ ...seedRun(LEFT_POINTS), areas: [area] });
        await pressButton('Extend Area 1');

        expect(screen.getByText(/at most 70%/)).toBeOnTheScreen();
        expect(await readStoredValue('areas')).toEqual([area]);
    });
});

describe('failed writes', () => {
    test('a suggestion stays pending when its area cannot be written', async () => {
        await openResult(SEED);
        rejectWrites(/^areas/);
        await pressButton('Accept Bottom left');

        expect(screen.getByText(/Couldn’t save/)).toBeOnTheScreen();
        expect(screen.getByRole('button', { name: 'Accept Bottom left' })).toBeOnTheScreen();
    });

    test('a suggestion reads as covered when only its decision was lost', async () => {
        const app = await openResult(SEED);
        const allowWrites = rejectWrites(/^suggestions/);
        await pressButton('Accept Bottom left');
        allowWrites();
        await reopenResult(app);

        expect(screen.getByText('Already covered')).toBeOnTheScreen();
    });
});

describe('a changed display', () => {
    test('another navigation mode keeps the area over the same pixels', async () => {
        const displayGeometry = createDisplayGeometry(undefined, 'gestures');
        const { fake } = await openResult({ ...SEED, displayGeometry });
        await pressButton('Accept Bottom left');

        const [suggestion] = await readStoredValue('suggestions:run-1');
        const [area] = fake.getSnapshot().mirror.areas;
        expect(area.y * getUsableRect(displayGeometry).height).toBeCloseTo(suggestion.y * 756);
    });

    test('a run from another panel cannot be accepted', async () => {
        await openResult({ ...SEED, displayGeometry: createDisplayGeometry({ width: 700, height: 800 }) });

        expect(screen.getByText('Can’t accept on this screen')).toBeOnTheScreen();
        expect(screen.getByRole('button', { name: 'Accept Bottom left' })).toBeDisabled();
    });
});
