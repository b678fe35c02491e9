import { act, screen } from '@testing-library/react-native';
import { createFaultPoints } from '../../dev/sampleData';
import { advanceTime, readStoredValue } from '../support';
import { pressButton } from '../support/interactions';
import { emitTaps, endRun, readNewestRun, startRun } from '../support/detectionDriver';

test('one tap a second at one position gives exactly one suggestion', async () => {
    const { fake } = await startRun();
    for (let second = 0; second < 60; second++) {
        await emitTaps(fake, [{ x: 0.5, y: 0.5 }]);
        await advanceTime(1000);
    }

    expect(screen.getAllByRole('button', { name: /^Accept/ })).toHaveLength(1);
    expect(screen.getByText('60 touches')).toBeOnTheScreen();
});

test.each([
    [0, 0],
    [0, 1],
    [1, 0],
    [1, 1],
])('bursts at the exact corner (%i, %i) give an area of at least 24 dp that reaches both edges', async (x, y) => {
    const { fake } = await startRun();
    await emitTaps(fake, Array(20).fill({ x, y }));
    await endRun(fake);
    await pressButton(/^Accept/);

    const [area] = await readStoredValue('areas');
    expect(area.x + x * area.width).toBeCloseTo(x, 6);
    expect(area.y + y * area.height).toBeCloseTo(y, 6);
    expect(Math.min(area.width * 390, area.height * 756)).toBeGreaterThanOrEqual(24);
});

describe('200 touches over the whole screen while charging', () => {
    beforeEach(async () => {
        const { fake } = await startRun({ isCharging: true });
        await emitTaps(fake, createFaultPoints('Scattered', 200));
        await endRun(fake);
    });

    test('lead with the charger and moisture advice, and recommend no rectangle', () => {
        const [, ...buttons] = screen.getAllByRole('button');
        expect(buttons).toHaveLength(3);
        expect(buttons[0]).toHaveTextContent(/Check the charger first/);
        expect(buttons[1]).toHaveTextContent(/Dry the screen/);
        expect(buttons[2]).toHaveTextContent('Draw area');
    });

    test('link to the moisture tip', async () => {
        await pressButton(/Dry the screen/);

        expect(screen.getByRole('button', { name: /Moisture/ })).toBeExpanded();
    });
});

describe('an empty run', () => {
    beforeEach(async () => {
        const { fake } = await startRun();
        await endRun(fake);
    });

    test('does not call the screen healthy', () => {
        expect(screen.getByText('This doesn’t rule out a fault')).toBeOnTheScreen();
        expect(screen.queryByText(/healthy|fine|all clear/i)).toBeNull();
    });

    test('links to the tips on heat and on turning the screen off and on', async () => {
        await pressButton('Open Tips');

        expect(screen.getByText('Heat')).toBeOnTheScreen();
        expect(screen.getByText('Turn the screen off and on')).toBeOnTheScreen();
    });
});

test('samples far outside the panel are dropped and the run continues', async () => {
    const { fake } = await startRun();
    await emitTaps(fake, [
        { x: 5.1, y: 0.5 },
        { x: 0.5, y: -8 },
        { x: NaN, y: Infinity },
    ]);
    await act(async () => fake.emitTap({ x: 0.5, y: 0.5 }));
    await advanceTime(60_000);

    expect(await readNewestRun()).toMatchObject({
        run: { status: 'completed', touchCount: 1 },
        samples: [{ action: 'down' }, { action: 'up' }],
    });
});
