import { act } from '@testing-library/react-native';
import { createHatchPath } from '../../src/components/ScreenMap/mapPaths';
import { containsPoint } from '../../src/domain/geometry';
import { createDisplayGeometry, readStoredValue, renderApp } from '../support';
import { buildAreaAt, dragPointer, openEditor, pressButton, REGION, saveAndReadRects } from './editorDriver';

const BOX = { x: 100, y: 400, width: 100, height: 100 };

test('an area dragged toward the bottom edge stops at the navigation bar', async () => {
    await openEditor({ areas: [buildAreaAt(BOX)] });

    await dragPointer({ x: 150, y: 450 }, { x: 150, y: 842 });

    expect(await saveAndReadRects()).toEqual([{ ...BOX, y: REGION.y + REGION.height - BOX.height }]);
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

test('the hatching lies on both bars and nowhere between them', () => {
    const interior = { ...REGION, y: REGION.y + 1, height: REGION.height - 2 };

    const path = createHatchPath({ width: 390, height: 844 }, REGION, 12);

    const points = [...path.matchAll(/[ML]([\d.]+) ([\d.]+)/g)].map(([, x, y]) => ({ x: Number(x), y: Number(y) }));
    expect(points.filter(point => containsPoint(interior, point))).toEqual([]);
    expect(points.map(point => point.y)).toEqual(expect.arrayContaining([0, 844]));
});

test('areas can be drawn and saved without the permission', async () => {
    await renderApp({ isFreshInstall: true });
    await pressButton('Look around first');
    await pressButton('Draw area');
    await dragPointer({ x: 100, y: 400 }, { x: 200, y: 500 });

    await pressButton('Save');

    expect(await readStoredValue('areas')).toMatchObject([{ source: 'manual', enabled: true }]);
});
