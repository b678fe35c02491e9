import { screen } from '@testing-library/react-native';
import { startRun } from '../support/detectionDriver';
import { advanceTime } from '../support';

test('a run without input shows the "No ghost touches found" message', async () => {
    await startRun();
    await advanceTime(60_000);

    expect(screen.getByText('No ghost touches found; try a longer run or check Tips.')).toBeOnTheScreen();
});
