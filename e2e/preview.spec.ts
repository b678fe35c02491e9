import { buildArea, expect, test } from './support';

const BLOCKING_SEED = { areas: [buildArea()], state: 'active' };
const INSIDE_AREA = { x: 195, y: 320 };
const OUTSIDE_AREA = { x: 195, y: 600 };

/** Starts a capture on the bridge alone, and collects its events in the page. */
async function startCapture(page) {
    await page.evaluate(() => {
        window.captureEvents = [];
        for (const eventName of ['captureSample', 'captureEnded']) {
            window.fakeOverlayControl.addListener(eventName, payload => window.captureEvents.push(payload));
        }
        return window.fakeOverlayControl.startCapture(60);
    });
}

function readCaptureEvents(page) {
    return page.evaluate(() => window.captureEvents);
}

test('a first visit can grant the permission on the stand-in page', async ({ page, preview }) => {
    await page.goto('/');
    await preview.app.getByRole('button', { name: 'Grant' }).first().click();

    await preview.grantOverlayPermission();

    await expect(preview.app).toBeVisible();
    expect((await preview.readDeviceState()).permissions.overlay).toBe(true);
});

test('the other app receives only the taps outside an area', async ({ page, preview }) => {
    await preview.openApp(BLOCKING_SEED);
    await preview.openOtherApp();

    await page.touchscreen.tap(INSIDE_AREA.x, INSIDE_AREA.y);
    await page.touchscreen.tap(OUTSIDE_AREA.x, OUTSIDE_AREA.y);

    await preview.expectTapCounts({ received: 1, blocked: 1 });
});

test('an area absorbs taps over Stillglass too', async ({ page, preview }) => {
    await preview.openApp(BLOCKING_SEED);

    await page.mouse.click(INSIDE_AREA.x, INSIDE_AREA.y);

    expect((await preview.readDeviceState()).blockedTouchCounts).toMatchObject([{ count: 1 }]);
});

test('the tile pauses blocking', async ({ preview }) => {
    await preview.openApp(BLOCKING_SEED);
    await preview.toggleShade();

    await preview.tile.click();

    await expect(preview.notification).toContainText('Paused');
    await expect(preview.areaWindows).toHaveCount(0);
});

test('the notification turns blocking off', async ({ preview }) => {
    await preview.openApp(BLOCKING_SEED);
    await preview.toggleShade();

    await preview.notification.getByRole('button', { name: 'Turn off' }).click();

    await expect(preview.tile).toContainText('Off');
});

test('a tap on the floating button changes its icon', async ({ preview }) => {
    await preview.openApp({ ...BLOCKING_SEED, settings: { floatingButton: true } });

    await preview.floatingButton.tap();

    await expect(preview.floatingButton).toHaveAttribute('data-icon', 'play');
});

test('a dragged floating button snaps to the nearest edge without pausing', async ({ preview }) => {
    await preview.openApp({ ...BLOCKING_SEED, settings: { floatingButton: true } });

    await preview.dragMouse({ x: 366, y: 418 }, { x: 120, y: 618 });

    expect(await preview.floatingButton.boundingBox()).toMatchObject({ x: 0, y: 594 });
    await expect(preview.areaWindows).toHaveCount(1);
});

test('after a reboot the areas block while the app is not running', async ({ page, preview }) => {
    await preview.openApp(BLOCKING_SEED);

    await preview.runControl('Reboot');

    await expect(page.getByRole('heading', { name: 'Another app' })).toBeVisible();
    await expect(preview.areaWindows).toHaveCount(1);
    await expect(preview.app).toBeEmpty();
});

test('a revoked permission shows in the shade', async ({ preview }) => {
    await preview.openApp(BLOCKING_SEED);

    await preview.runControl('Revoke permission');

    await preview.toggleShade();
    await expect(preview.notification).toContainText('Permission needed');
    await expect(preview.tile).toContainText('Unavailable');
});

test('a reload keeps the state of the phone', async ({ preview }) => {
    await preview.openApp(BLOCKING_SEED);
    await preview.runControl('Shortcut: Pause blocking');

    await preview.restartApp();

    await preview.toggleShade();
    await expect(preview.tile).toContainText('Paused');
});

test('a reload moves the areas to a window of another shape', async ({ page, preview }) => {
    await preview.openApp(BLOCKING_SEED);
    await page.setViewportSize({ width: 320, height: 568 });

    await preview.restartApp();

    expect(await preview.areaWindows.boundingBox()).toEqual({ x: 80, y: 160, width: 160, height: 120 });
});

test('leaving the app ends a suspension', async ({ page, preview }) => {
    await preview.openApp(BLOCKING_SEED);
    await page.evaluate(() => window.fakeOverlayControl.setSuspended(true));
    await expect(preview.areaWindows).toHaveCount(0);

    await preview.openOtherApp();

    await expect(preview.areaWindows).toHaveCount(1);
});

test('Escape returns to the previous screen', async ({ page, preview }) => {
    await preview.openApp();
    await preview.app.getByRole('button', { name: 'Tips' }).click();
    await expect(preview.app.getByText('No blocked areas yet')).toBeHidden();

    await page.keyboard.press('Escape');

    await expect(preview.app.getByText('No blocked areas yet')).toBeVisible();
});

test('system Back dismisses a dialog', async ({ page, preview }) => {
    await preview.openApp({ isFreshInstall: true });
    await preview.app.getByRole('button', { name: 'Grant' }).first().click();
    await page.getByRole('button', { name: 'Return to Stillglass' }).click();
    await expect(page.getByRole('dialog')).toBeVisible();

    await preview.pressBack();

    await expect(page.getByRole('dialog')).toBeHidden();
    await expect(preview.app).toBeVisible();
});

test('system Back on the first screen leaves the app', async ({ page, preview }) => {
    await preview.openApp();

    await preview.pressBack();

    await expect(page.getByRole('heading', { name: 'Another app' })).toBeVisible();
});

test('simultaneous touches become samples with their own pointer ids', async ({ page, preview, touchscreen }) => {
    await preview.openApp();
    await startCapture(page);

    await touchscreen.pressPointer(7, { x: 0, y: 40 });
    await touchscreen.tapPointer(8, { x: 0, y: 418 });
    await touchscreen.releasePointer(7);

    await expect
        .poll(() => readCaptureEvents(page))
        .toMatchObject([
            { action: 'down', pointerId: 0, y: 0 },
            { action: 'down', pointerId: 1, y: 0.5 },
            { action: 'up', pointerId: 1 },
            { action: 'up', pointerId: 0 },
        ]);
});

test('a simulated fault plays 40 taps', async ({ page, preview }) => {
    await preview.openApp();
    await startCapture(page);

    await preview.runControl('Spot');

    await expect.poll(() => readCaptureEvents(page)).toHaveLength(80);
});

test('finishing a run completes it without recording the taps on the controls', async ({ page, preview }) => {
    await preview.openApp();
    await startCapture(page);

    await preview.runControl('Finish run now');

    expect(await readCaptureEvents(page)).toEqual([{ status: 'completed', reason: 'deadline', elapsedMs: 60_000 }]);
});

test('the sample data appears in the app', async ({ preview }) => {
    await preview.openApp({ isFreshInstall: true });

    await preview.runControl('Load sample data');

    await expect(preview.app.getByText('Right edge', { exact: true })).toBeVisible();
});

test('a desktop window shows the app in a frame of phone size', async ({ page }) => {
    await page.setViewportSize({ width: 1280, height: 720 });

    await page.goto('/');

    const app = page.frameLocator('iframe').locator('#app');
    await expect(app).toContainText('Stillglass');
    expect(await app.evaluate(() => [window.innerWidth, window.innerHeight])).toEqual([390, 844]);
});

test('the desktop page links to the app at the size of the window', async ({ page, preview }) => {
    await page.setViewportSize({ width: 800, height: 1280 });
    await page.goto('/');

    await page.getByRole('link', { name: 'Use the whole window' }).click();

    await expect(preview.app).toContainText('Stillglass');
});

test('a touch that closes a dialog does not press the button behind it', async ({ page, preview }) => {
    await page.setViewportSize({ width: 800, height: 1280 });
    await preview.openApp();
    await preview.tapRadio('Active');

    await preview.tapButton('Cancel');

    await preview.tapRadio('Paused');
    await expect(preview.app.getByText(/nothing to pause/)).toBeVisible();
});

test('a touch on Rename leaves the name field focused', async ({ preview }) => {
    await preview.openApp({ areas: [buildArea()] });
    await preview.tapButton('Edit areas');
    await preview.tapButton('Adjust');

    await preview.tapButton('Rename');

    await preview.app.getByRole('button', { name: 'Cancel' }).hover();
    await expect(preview.app.getByRole('textbox')).toBeFocused();
});
