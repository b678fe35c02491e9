import { act } from '@testing-library/react-native';
import { buildAreaAt, createDisplayGeometry, DEFAULT_REGION } from '../support';
import { dragPointer, openEditor, saveAndReadRects } from '../support/editorDriver';
import { pressButton } from '../support/interactions';

const BOX = { x: 100, y: 400, width: 100, height: 100 };

test('an area dragged toward the bottom edge stops at the navigation bar', async () => {
    await openEditor({ areas: [buildAreaAt(BOX)] });

    await dragPointer({ x: 150, y: 450 }, { x: 150, y: 842 });

    expect(await saveAndReadRects()).toEqual([{ ...BOX, y: DEFAULT_REGION.y + DEFAULT_REGION.height - BOX.height }]);
});

test('an area drawn toward a side cutout stops at it', async () => {
    const geometry = createDisplayGeometry();
    const displayGeometry = { ...geometry, insets: { ...geometry.insets, left: 30 * geometry.density } };
    const { fake } = await openEditor({ displayGeometry });
    await dragPointer({ x: 200, y: 400 }, { x: 2, y: 500 });
    await pressButton('Save');

    await act(async () => fake.tapTile());

    expect(fake.getWindows()).toMatchObject([{ bounds: { x: 30, width: 170 } }]);
});
