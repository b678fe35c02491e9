import { dragPointer, getAreaLabels, openEditor } from '../support/editorDriver';
import { buildAreaAt, convertToDisplayRect } from '../support';
import { pressButton } from '../support/interactions';

test('a resized and moved area keeps its size and position after a restart', async () => {
    const { fake, restartApp } = await openEditor({
        areas: [buildAreaAt({ x: 100, y: 400, width: 100, height: 100 })],
    });
    await dragPointer({ x: 200, y: 500 }, { x: 240, y: 520 });
    await dragPointer({ x: 170, y: 460 }, { x: 100, y: 660 });
    await pressButton('Save');
    await restartApp();
    await pressButton('Edit areas');

    expect(getAreaLabels()).toEqual(['Area 1, Bottom left, 140 by 120']);
    expect(convertToDisplayRect(fake.getSnapshot().mirror.areas[0])).toEqual({
        x: 30,
        y: 600,
        width: 140,
        height: 120,
    });
});
