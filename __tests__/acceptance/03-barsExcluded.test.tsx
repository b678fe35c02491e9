import { dragPointer, openEditor, saveAndReadRects } from '../support/editorDriver';
import { buildAreaAt, DEFAULT_REGION } from '../support';

test('an area dragged toward the top edge stops at the status bar', async () => {
    const rect = { x: 100, y: 400, width: 100, height: 100 };
    await openEditor({ areas: [buildAreaAt(rect)] });
    await dragPointer({ x: 150, y: 450 }, { x: 150, y: 2 });

    expect(await saveAndReadRects()).toEqual([{ ...rect, y: DEFAULT_REGION.y }]);
});
