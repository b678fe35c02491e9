import { buildArea, buildAreas } from '../support';
import { test } from './screenshotTest';

test('drawing and editing', async ({ page, preview, saveScreenshot }) => {
    const { width, height } = page.viewportSize();
    await preview.openApp();
    await preview.tapButton('Draw area');
    await saveScreenshot('editor-empty');
    await page.mouse.move(width * 0.2, height * 0.62);
    await page.mouse.down();
    await page.mouse.move(width * 0.6, height * 0.8, { steps: 4 });
    await saveScreenshot('editor-drawing');
    await page.mouse.up();
    await saveScreenshot('editor-selected');
    await page.mouse.click(width * 0.4, height * 0.7, { delay: 900 });
    await saveScreenshot('editor-menu');
    await preview.tapButton('Close menu');
    await preview.tapButton('Add');
    await saveScreenshot('editor-add');
    await preview.tapButton('Right edge');
    // The toolbar relocates 2.5 s after the last press, and stays in position when it is already clear.
    await page.waitForTimeout(3000);
    await saveScreenshot('editor-edge-strip');
    await preview.tapButton('Adjust');
    await saveScreenshot('editor-adjust');
    await preview.tapButton('Rename');
    await saveScreenshot('editor-rename');
    await preview.app.getByRole('textbox').fill('');
    await preview.tapButton('Save name');
    await saveScreenshot('editor-rename-error');
    await preview.tapButton('Cancel');
    await preview.tapButton('Discard');
    await saveScreenshot('editor-discard-dialog');
    await preview.tapButton('Keep editing');
    await preview.tapButton('Delete');
    await saveScreenshot('editor-deleted-toast');
});

test('limits', async ({ preview, saveScreenshot }) => {
    await preview.openApp({ areas: buildAreas(10) });
    await preview.tapButton('Edit areas');
    await preview.tapButton('Add');
    await saveScreenshot('editor-area-limit');
    await preview.openApp({ areas: [buildArea({ x: 0, y: 0.2, width: 1, height: 0.8, enabled: false })] });
    await preview.tapButton('Edit areas');
    await preview.tapButton('Adjust');
    await preview.tapButton('Adjust');
    await saveScreenshot('editor-disabled-area');
    await preview.tapButton('Enable');
    await preview.tapButton('Save');
    await saveScreenshot('editor-coverage-limit');
});
