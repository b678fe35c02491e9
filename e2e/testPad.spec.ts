import { buildArea, expect, test } from './support';

const POINT_IN_AREA = { x: 195, y: 320 };
const POINT_OUTSIDE_AREA = { x: 40, y: 420 };

test.beforeEach(async ({ preview }) => {
    await preview.openApp({ areas: [buildArea()], state: 'active' });
    await preview.app.getByRole('button', { name: 'Test blocking' }).click();
    await expect(preview.app.getByText('0 touches got through')).toBeVisible();
});

test('only the touch outside the area leaves a mark', async ({ page, preview }) => {
    await page.touchscreen.tap(POINT_IN_AREA.x, POINT_IN_AREA.y);
    await page.touchscreen.tap(POINT_OUTSIDE_AREA.x, POINT_OUTSIDE_AREA.y);

    await expect(preview.app.getByText('1 touch got through')).toBeVisible();
    await expect(page.getByTestId('paint').locator('path')).toHaveAttribute('d', 'M40 420L40 420h.1');
});

test('a swipe that crosses an area is explained', async ({ preview }) => {
    await preview.dragMouse(POINT_OUTSIDE_AREA, POINT_IN_AREA);

    await expect(preview.app.getByText(/starts outside an area/)).toBeVisible();
});

test('Clear removes the marks', async ({ page, preview }) => {
    await page.touchscreen.tap(POINT_OUTSIDE_AREA.x, POINT_OUTSIDE_AREA.y);
    await expect(page.getByTestId('paint').locator('path')).toHaveCount(1);

    await preview.app.getByRole('button', { name: 'Clear' }).click();

    await expect(page.getByTestId('paint').locator('path')).toHaveCount(0);
});

test('"Edit areas" opens the editor', async ({ preview }) => {
    await preview.app.getByRole('button', { name: 'Edit areas' }).click();

    await expect(preview.app.getByRole('button', { name: 'Save' })).toBeVisible();
});

test('Clear works while a pointer is stuck on the pad', async ({ preview, touchscreen }) => {
    await touchscreen.pressPointer(0, POINT_OUTSIDE_AREA);
    await expect(preview.app.getByText('1 touch got through')).toBeVisible();

    await touchscreen.tapPointer(1, await preview.getButtonCenter('Clear'));

    await expect(preview.app.getByText('0 touches got through')).toBeVisible();
});
