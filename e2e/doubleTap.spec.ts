import { buildArea, expect, test } from './support';

const DOUBLE_TAP_INTERVAL_MS = 100;

test('a tap that follows the one that opened a dialog does not confirm it', async ({ page, preview }) => {
    await preview.openApp({ areas: [buildArea()] });
    await preview.tapButton('Open settings');
    await preview.pauseClock();
    await preview.tapButton('Delete all data');
    await page.clock.runFor(DOUBLE_TAP_INTERVAL_MS);

    const { x, y } = await preview.getButtonCenter('Delete');
    await page.touchscreen.tap(x, y);
    await page.clock.resume();

    await preview.tapButton('Cancel');
    expect(await preview.readStoredValue('areas')).toHaveLength(1);
});

test('a tap that follows Save does not press a control on Home', async ({ page, preview }) => {
    await preview.openApp({ areas: [buildArea()] });
    const { x, y } = await preview.getButtonCenter('Open settings');
    await preview.tapButton('Edit areas');
    await preview.pauseClock();
    await preview.tapButton('Save');
    await page.clock.runFor(DOUBLE_TAP_INTERVAL_MS);

    await page.touchscreen.tap(x, y);
    await page.clock.runFor(1000);

    await expect(preview.app.getByRole('button', { name: 'Edit areas' })).toBeVisible();
});
