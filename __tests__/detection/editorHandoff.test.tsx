import { screen } from '@testing-library/react-native';
import { ScreenMap } from '../../src/components/ScreenMap/ScreenMap';
import { getAreaLabels } from '../support/editorDriver';
import { buildAreas } from '../support';
import { pressButton } from '../support/interactions';
import { createCluster, openResult, seedRun } from '../support/detectionDriver';

async function acceptSuggestion() {
    await openResult({ ...seedRun(createCluster({ x: 0.2, y: 0.8 }, 10)), areas: buildAreas(2) });
    await pressButton('Accept Bottom left');
}

test('Accept opens the editor with the new area selected', async () => {
    await acceptSuggestion();

    expect(getAreaLabels({ selected: true })).toEqual([expect.stringContaining('Bottom left')]);
});

test('Accept opens the editor with the touches of the run underneath', async () => {
    await acceptSuggestion();

    const editorMap = screen.UNSAFE_getAllByType(ScreenMap.type).at(-1);
    expect(editorMap.props).toMatchObject({ variant: 'canvas', touches: { length: 10 } });
});
