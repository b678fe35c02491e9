import { buildAreaAt, convertToDisplayRect, DEFAULT_REGION, expect, test } from './support';
import type { Preview } from './support/Preview';

const BOX = { x: 100, y: 400, width: 100, height: 100 };
const STRIP = { x: 350, y: 40, width: 40, height: 756 };
const BOX_AREA = buildAreaAt(BOX, { id: 'box', name: 'Box' });
const GHOST_TAP_INTERVAL_MS = 200;

function getButton(preview: Preview, name: string) {
    return preview.app.getByRole('button', { name, exact: true });
}

async function openEditor(preview: Preview, areas = []) {
    await preview.openApp({ areas });
    await getButton(preview, areas.length > 0 ? 'Edit areas' : 'Draw area').click();
    await getButton(preview, 'Save').waitFor();
}

/** Waits until the editor has closed, then returns the stored areas in whole dp. */
async function readSavedRects(preview: Preview) {
    await getButton(preview, 'Edit areas').waitFor();
    return (await preview.readStoredValue('areas')).map(area => convertToDisplayRect(area));
}

test('a drawn area blocks taps in another app', async ({ page, preview }) => {
    await openEditor(preview);
    await preview.dragMouse({ x: 100, y: 500 }, { x: 220, y: 620 });
    await getButton(preview, 'Save').click();
    await preview.app.getByRole('radio', { name: 'Active' }).click();
    await expect(preview.areaWindows).toHaveCount(1);
    await preview.openOtherApp();
    await page.mouse.click(160, 560);
    await page.mouse.click(300, 560);
    await preview.expectTapCounts({ received: 1, blocked: 1 });
});

test('an area dragged toward the top edge stops at the status bar', async ({ preview }) => {
    await openEditor(preview, [BOX_AREA]);
    await preview.dragMouse({ x: 150, y: 450 }, { x: 150, y: 4 });
    await getButton(preview, 'Save').click();
    expect(await readSavedRects(preview)).toEqual([{ ...BOX, y: DEFAULT_REGION.y }]);
});

test('a resized and moved area persists after a restart', async ({ preview }) => {
    await openEditor(preview, [BOX_AREA]);
    await preview.dragMouse({ x: 200, y: 500 }, { x: 240, y: 520 });
    await preview.dragMouse({ x: 170, y: 460 }, { x: 100, y: 660 });
    await getButton(preview, 'Save').click();
    await getButton(preview, 'Edit areas').waitFor();
    await preview.restartApp();
    await getButton(preview, 'Edit areas').click();
    const bounds = await getButton(preview, 'Box, Bottom left, 140 by 120').boundingBox();
    expect(Object.values(bounds).map(Math.round)).toEqual([30, 600, 140, 120]);
});

test('a drag lands on its target under 5 ghost taps a second and a stuck pointer', async ({
    page,
    preview,
    touchscreen,
}) => {
    const strip = buildAreaAt(STRIP, { id: 'strip', name: 'Strip' });
    await openEditor(preview, [BOX_AREA, strip]);
    await preview.pauseClock();
    await touchscreen.pressPointer(1, { x: 375, y: 700 });
    for (let tapIndex = 0; tapIndex < 15; tapIndex++) {
        await touchscreen.pressPointer(2, { x: 380, y: 100 + tapIndex * 37 });
        if (tapIndex === 4) {
            await touchscreen.pressPointer(3, { x: 150, y: 450 });
        }
        if (tapIndex >= 4) {
            await touchscreen.movePointer(3, { x: 150 + (tapIndex - 4) * 5, y: 450 + (tapIndex - 4) * 15 });
        }
        await touchscreen.releasePointer(2);
        await page.clock.runFor(GHOST_TAP_INTERVAL_MS);
    }
    await page.clock.resume();
    await touchscreen.releasePointer(3);
    await expect(getButton(preview, 'Undo')).toBeEnabled();
    await touchscreen.tapPointer(3, await preview.getButtonCenter('Save'));

    expect(await readSavedRects(preview)).toEqual([{ ...BOX, x: 150, y: 550 }, STRIP]);
    expect((await preview.readStoredValue('areas'))[1]).toEqual(strip);
});

test('a tap where the hidden toolbar was does nothing during a drag', async ({ preview, touchscreen }) => {
    await openEditor(preview, [BOX_AREA]);
    const deleteCenter = await preview.getButtonCenter('Delete');
    await touchscreen.pressPointer(1, { x: 150, y: 450 });
    await touchscreen.movePointer(1, { x: 150, y: 550 });
    await expect(preview.app.getByTestId('editor-toolbar')).toHaveCSS('opacity', '0');
    await touchscreen.tapPointer(2, deleteCenter);
    await touchscreen.releasePointer(1);
    await getButton(preview, 'Save').click();
    expect(await readSavedRects(preview)).toEqual([{ ...BOX, y: 500 }]);
});

test('a step button repeats while held beside a stuck pointer', async ({ preview, touchscreen }) => {
    await openEditor(preview, [BOX_AREA]);
    await touchscreen.pressPointer(1, { x: 375, y: 700 });
    await touchscreen.tapPointer(2, await preview.getButtonCenter('Adjust'));
    await touchscreen.pressPointer(2, await preview.getButtonCenter('Decrease width'));
    await expect(preview.app.getByLabel('width 24')).toBeVisible({ timeout: 20_000 });
    await touchscreen.releasePointer(2);
    await touchscreen.tapPointer(2, await preview.getButtonCenter('Undo'));
    await expect(preview.app.getByLabel('width 100')).toBeVisible();
});

test('the toolbar follows a drag on its grip', async ({ preview }) => {
    await openEditor(preview);
    const toolbar = preview.app.getByRole('toolbar');
    const { x, y, width } = await toolbar.boundingBox();
    await preview.dragMouse({ x: x + width / 2, y: y + 10 }, { x: x + width / 2, y: y + 510 });
    await expect.poll(async () => Math.round((await toolbar.boundingBox()).y)).toBe(y + 500);
});

for (const edge of ['top', 'bottom']) {
    test(`opening Adjust at the ${edge} does not move the toolbar's buttons`, async ({ preview }) => {
        await openEditor(preview, [buildAreaAt(edge === 'top' ? BOX : { ...BOX, y: 40, height: 420 })]);
        const center = await preview.getButtonCenter('Adjust');
        expect(center.y > 422).toBe(edge === 'bottom');
        await getButton(preview, 'Adjust').click();
        await getButton(preview, 'Increase top').click();
        expect(await preview.getButtonCenter('Adjust')).toEqual(center);
    });
}

test('toolbar buttons work from the keyboard', async ({ preview }) => {
    await openEditor(preview, [BOX_AREA]);
    await getButton(preview, 'Disable').press('Enter');
    await expect(getButton(preview, 'Enable')).toBeVisible();
});

test('the discard dialog works beside a stuck pointer', async ({ preview, touchscreen }) => {
    await openEditor(preview);
    await preview.dragMouse({ x: 100, y: 500 }, { x: 220, y: 620 });
    await touchscreen.pressPointer(1, { x: 375, y: 700 });
    await touchscreen.tapPointer(2, await preview.getButtonCenter('Discard'));
    const confirmation = preview.app.getByRole('dialog').getByRole('button', { name: 'Discard' });
    await confirmation.click({ trial: true });
    const { x, y } = await confirmation.boundingBox();
    await touchscreen.tapPointer(2, { x: x + 20, y: y + 20 });
    await expect(getButton(preview, 'Draw area')).toBeVisible();
});

test('system Back closes the discard dialog and keeps the draft', async ({ preview }) => {
    await openEditor(preview);
    await preview.dragMouse({ x: 100, y: 500 }, { x: 220, y: 620 });
    await preview.pressBack();
    await expect(preview.app.getByRole('dialog')).toBeVisible();
    await preview.pressBack();
    await expect(preview.app.getByRole('dialog')).toBeHidden();
    await expect(getButton(preview, 'Undo')).toBeEnabled();
});
