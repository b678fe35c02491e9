import { screen } from '@testing-library/react-native';
import { buildRun } from '../support';
import { createCluster, openResult, seedRun } from '../support/detectionDriver';
import { pressButton, pressControl } from '../support/interactions';

const POINTS = createCluster({ x: 0.2, y: 0.8 }, 30);
/** One touch in each grid cell of a row, and a second in one cell. */
const SPARSE_ROW = [0, ...Array(20).keys()].map(column => ({ x: 0.025 + column * 0.05, y: 0.61 }));

test('the figures give the touches inside the suggestions and the screen they take', async () => {
    await openResult(seedRun([...Array(24).fill({ x: 0.52, y: 0.51 }), { x: 0.1, y: 0.1 }]));

    expect(screen.getByLabelText('Inside suggestions: 96%')).toBeOnTheScreen();
    expect(screen.getByLabelText('Screen they take: 2%')).toBeOnTheScreen();
});

test('isolated touches offer "Draw area" instead of a suggestion', async () => {
    await openResult(
        seedRun([
            { x: 0.2, y: 0.2 },
            { x: 0.8, y: 0.8 },
        ]),
    );
    expect(screen.queryByText('Check the charger first')).toBeNull();

    await pressButton('Draw area');
    expect(screen.getByTestId('editor-map')).toBeOnTheScreen();
});

describe('Standard and Best fit', () => {
    test('Best fit is preselected for a sparse row', async () => {
        await openResult(seedRun(SPARSE_ROW));

        expect(screen.getByRole('radio', { name: 'Best fit' })).toBeChecked();
    });

    test('Standard is preselected when it contains the touches', async () => {
        await openResult(seedRun(POINTS));

        expect(screen.getByRole('radio', { name: 'Standard' })).toBeChecked();
    });

    test('a method shows its figures under its segment', async () => {
        await openResult(seedRun(SPARSE_ROW));
        expect(screen.getByLabelText(/^Best fit: 100% of touches, \d+% of screen/)).toBeOnTheScreen();
    });

    test('the card shows the figures of the selected method', async () => {
        await openResult(seedRun(SPARSE_ROW));
        const [, containedText] = /(\d+%) of touches/.exec(screen.getByLabelText(/^Standard:/).props.children);

        await pressControl('radio', 'Standard');
        expect(screen.getByLabelText(`Inside suggestions: ${containedText}`)).toBeOnTheScreen();
    });

    test('the control is absent when the grid suggests nothing', async () => {
        const points = [
            { x: 0.499, y: 0.499 },
            { x: 0.501, y: 0.499 },
            { x: 0.499, y: 0.501 },
            { x: 0.501, y: 0.501 },
        ];
        await openResult(seedRun(points));

        expect(screen.getByRole('button', { name: 'Accept Center' })).toBeOnTheScreen();
        expect(screen.queryByRole('radio')).toBeNull();
    });
});

describe('the charger comparison', () => {
    async function openChargingRun(batteryRunOverrides) {
        const { runs, storage } = seedRun(POINTS, { wasCharging: true });
        await openResult({ runs: [...runs, buildRun({ id: 'run-2', ...batteryRunOverrides })], storage });
    }

    test('links to the charger tip when the rate is far higher than on battery', async () => {
        await openChargingRun({ durationSec: 600, touchCount: 25 });
        await pressButton(/30 touches a minute, against 2.5 on battery/);

        expect(screen.getByRole('button', { name: /^Charger/ })).toBeExpanded();
    });

    test.each([
        ['a similar rate', { touchCount: 20 }],
        ['a run of 5 s', { status: 'cancelled', endedAt: '2025-03-01T10:00:05.000Z' }],
    ])('is absent beside %s on battery', async (_, overrides) => {
        await openChargingRun(overrides);

        expect(screen.queryByText('Much worse while charging')).toBeNull();
    });
});
