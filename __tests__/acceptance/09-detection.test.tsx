import { screen } from '@testing-library/react-native';
import { containsPoint } from '../../src/domain/geometry';
import { emitTaps, startRun } from '../support/detectionDriver';
import { advanceTime, readStoredValue } from '../support';
import { pressButton } from '../support/interactions';

const CORNER_TAPS = [
    { x: 0.96, y: 0.975 },
    { x: 0.97, y: 0.98 },
    { x: 0.94, y: 0.985 },
    { x: 0.98, y: 0.97 },
    { x: 0.965, y: 0.99 },
];

test('five taps in one corner give one suggestion, and Accept creates a detected area over them', async () => {
    const { fake } = await startRun();
    await emitTaps(fake, CORNER_TAPS);
    await advanceTime(60_000);

    expect(screen.getByLabelText('Touches: 5')).toBeOnTheScreen();
    expect(screen.getAllByRole('button', { name: /^Accept/ })).toHaveLength(1);

    await pressButton('Accept Bottom right');

    const areas = await readStoredValue('areas');
    expect(areas).toMatchObject([{ name: 'Bottom right', source: 'detected', enabled: true }]);
    expect(CORNER_TAPS.filter(tap => !containsPoint(areas[0], tap))).toEqual([]);
    expect(fake.getSnapshot().mirror.areas).toEqual(areas);
});
