import { createFaultPoints, type FaultKind } from '../../dev/sampleData';
import { buildArea, buildAreas, buildRun } from '../support';
import { ALL_PAGES, test } from './screenshotTest';

async function recordFault(page, preview, kind: FaultKind, touchCount = 40) {
    await preview.tapButton('Start');
    await page.waitForFunction(() => fakeOverlayControl.capture !== null);
    await page.evaluate(
        points => points.forEach((point, index) => fakeOverlayControl.emitTap({ ...point, t: index * 1000 })),
        createFaultPoints(kind, touchCount),
    );
}

async function endRun(page, preview, reason = 'deadline') {
    await page.evaluate(endReason => fakeOverlayControl.endCapture(endReason, 41_000), reason);
    await preview.app.getByRole('button', { name: 'Back' }).waitFor();
}

test('an earlier run', async ({ preview, saveScreenshot }) => {
    await preview.openAppWithSampleData();
    await preview.tapRadio('Off');
    await preview.tapButton('Find ghost touches');
    await saveScreenshot('detection-setup', ALL_PAGES);
    await preview.tapButton('124 touches');
    await saveScreenshot('result-earlier-run', ALL_PAGES);
    await preview.tapButton(/^Ignore/);
    await saveScreenshot('result-ignored');
});

test('each outcome', async ({ page, preview, saveScreenshot }) => {
    await preview.openApp();
    await preview.tapButton('Find ghost touches');
    for (const [name, kind, touchCount, reason] of [
        ['result-none', 'Spot', 0, 'deadline'],
        ['result-too-few', 'Spot', 1, 'deadline'],
        ['result-scattered', 'Scattered', 40, 'deadline'],
        ['result-cancelled', 'Corner', 12, 'interrupted'],
    ] as const) {
        await recordFault(page, preview, kind, touchCount);
        await endRun(page, preview, reason);
        await saveScreenshot(name, ALL_PAGES);
        await preview.pressBack();
    }
    await recordFault(page, preview, 'Row');
    await preview.app.getByText('40 touches so far').waitFor();
    await saveScreenshot('capture');
    await endRun(page, preview);
    await saveScreenshot('result-row', ALL_PAGES);
    await preview.tapButton(/^Accept/);
    await saveScreenshot('editor-accepted-suggestion');
    await preview.pressBack();
    await saveScreenshot('result-accepted');
});

test('the stop gesture', async ({ page, preview, saveScreenshot, touchscreen }) => {
    await preview.openApp();
    await preview.tapButton('Find ghost touches');
    await recordFault(page, preview, 'Edge');
    // The stop gesture ignores the pointers of the first half second.
    await preview.app.getByRole('timer').filter({ hasNotText: '5:00' }).waitFor();
    await Promise.all([0, 1].map(id => touchscreen.pressPointer(id, { x: 100 + id * 100, y: 480 })));
    await preview.app.getByText('Keep holding to stop').waitFor();
    await saveScreenshot('capture-stopping');
});

test('existing areas', async ({ page, preview, saveScreenshot }) => {
    for (const [name, areas] of [
        ['result-overlap', [buildArea({ name: 'Right edge', x: 0.9, y: 0.2, width: 0.1, height: 0.15 })]],
        ['result-area-limit', buildAreas(10)],
    ] as const) {
        await preview.openApp({ areas });
        await preview.tapButton('Find ghost touches');
        await recordFault(page, preview, 'Edge');
        await endRun(page, preview);
        await saveScreenshot(name, ALL_PAGES);
    }
});

test('storage faults', async ({ page, preview, saveScreenshot }) => {
    await preview.openApp({ runs: [buildRun({ touchCount: 9 })], storage: { 'samples:run-1': '[{' } });
    await preview.tapButton('Find ghost touches');
    await preview.tapButton('9 touches');
    await saveScreenshot('result-damaged');
    await preview.pressBack();
    await recordFault(page, preview, 'Spot');
    await page.evaluate(() => {
        const { setItem } = Storage.prototype;
        Storage.prototype.setItem = function (key, value) {
            if (key.startsWith('samples:')) {
                throw new Error(`Simulated write failure for ${key}`);
            }
            setItem.call(this, key, value);
        };
    });
    await endRun(page, preview);
    await saveScreenshot('result-unsaved');
});

test('a failed read', async ({ page, preview, saveScreenshot }) => {
    await preview.openApp({ runs: [buildRun({ touchCount: 9 })] });
    await preview.tapButton('Find ghost touches');
    await page.evaluate(() => {
        Storage.prototype.getItem = key => {
            throw new Error(`Simulated read failure for ${key}`);
        };
    });
    await preview.tapButton('9 touches');
    await saveScreenshot('result-failed');
});
