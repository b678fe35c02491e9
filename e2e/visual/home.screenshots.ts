import { createDisplayGeometry } from '../../dev/fake/deviceState';
import { buildArea, buildAreas } from '../support';
import { ALL_PAGES, test } from './screenshotTest';

const BOTTOM_AREA = buildArea({ name: 'Bottom left', x: 0, y: 0.94, width: 0.1, height: 0.06 });

test('first launch', async ({ preview, saveScreenshot }) => {
    await preview.openApp({ isFreshInstall: true });
    await saveScreenshot('onboarding', ALL_PAGES);
    await preview.tapButton('Grant');
    await preview.pressBack();
    await preview.app.getByRole('dialog').waitFor();
    await saveScreenshot('onboarding-guidance');
    await preview.tapButton('Not now');
    await preview.tapButton('Look around first');
    await saveScreenshot('home-no-permission', ALL_PAGES);
    await preview.tapRadio('Active');
    await saveScreenshot('home-permission-dialog');
    await preview.tapButton('Cancel');
    await preview.tapButton('Find ghost touches');
    await saveScreenshot('detection-no-permission');
});

test('Home without areas', async ({ preview, saveScreenshot }) => {
    await preview.openApp();
    await preview.tapRadio('Active');
    await saveScreenshot('home-no-areas-dialog');
    await preview.tapButton('Cancel');
    await preview.tapRadio('Paused');
    await saveScreenshot('home-toast');
});

test('Home with sample data', async ({ preview, saveScreenshot }) => {
    await preview.openAppWithSampleData();
    await saveScreenshot('home-active', ALL_PAGES);
    await preview.tapRadio('Off');
    await saveScreenshot('home-off');
    await preview.tapButton('Blocked touches');
    await saveScreenshot('blocked-touches', ALL_PAGES);
});

test('Home notices', async ({ preview, saveScreenshot }) => {
    const areas = [BOTTOM_AREA];
    await preview.openApp({
        areas,
        state: 'active',
        settings: { autoResumeSec: 300 },
        permissions: { notifications: false },
    });
    await preview.tapRadio('Paused');
    await saveScreenshot('home-paused');
    await preview.runControl('Revoke permission');
    await saveScreenshot('home-permission-lost');
    for (const offReason of ['crashed', 'startRefused', 'restarted'] as const) {
        await preview.openApp({ areas, offReason });
        await saveScreenshot(`home-notice-${offReason}`);
    }
    await preview.openApp({ areas, storage: { areas: '[{', runs: '[{' }, settings: { tintOpacity: 9 } });
    await saveScreenshot('home-damaged-data');
    await preview.openApp({ areas, storage: { displayGeometry: createDisplayGeometry({ width: 700, height: 740 }) } });
    await saveScreenshot('home-other-panel');
    await preview.tapButton('Find ghost touches');
    await saveScreenshot('detection-other-panel');
    const [firstArea, ...otherAreas] = buildAreas(10);
    await preview.openApp({ areas: [{ ...firstArea, name: 'W'.repeat(30), enabled: false }, ...otherAreas] });
    await saveScreenshot('home-ten-areas', ALL_PAGES);
});

test('Blocked touches without counts', async ({ page, preview, saveScreenshot }) => {
    await preview.openApp({ areas: [BOTTOM_AREA] });
    await page.evaluate(() => fakeOverlayControl.rejectNextCall('getBlockedTouchCounts', 'WRITE_FAILED'));
    await preview.tapButton('Blocked touches');
    await saveScreenshot('blocked-touches-failed');
    await preview.tapButton('Try again');
    await saveScreenshot('blocked-touches-empty');
    await preview.pressBack();
    await page.evaluate(() => {
        fakeOverlayControl.deferNextCall('getBlockedTouchCounts');
    });
    await preview.tapButton('Blocked touches');
    await saveScreenshot('blocked-touches-loading');
});

test('Settings, Help and Tips', async ({ preview, saveScreenshot }) => {
    await preview.openApp({ settings: { appearance: 'tint' }, deviceInfo: { apiLevel: 30 } });
    await preview.tapButton('Open settings');
    await saveScreenshot('settings', ALL_PAGES);
    for (const [rowName, name] of [
        ['Quick settings tile', 'settings-tile-dialog'],
        ['Resume automatically', 'settings-resume-dialog'],
        ['Theme', 'settings-theme-dialog'],
        ['Delete all data', 'settings-delete-dialog'],
    ]) {
        await preview.tapButton(rowName);
        await saveScreenshot(name);
        await preview.pressBack();
    }
    await preview.tapButton('Help');
    await preview.app.getByRole('button', { expanded: false }).nth(1).click();
    await saveScreenshot('help', ALL_PAGES);
    await preview.restartApp();
    await preview.tapButton('Tips');
    await saveScreenshot('tips', ALL_PAGES);
});

test('Test blocking', async ({ page, preview, saveScreenshot }) => {
    const { width, height } = page.viewportSize();
    await preview.openApp({ areas: [buildArea({ y: 0.6, height: 0.2 })] });
    await preview.tapButton('Test blocking');
    await saveScreenshot('test-pad-off');
    await preview.tapButton('Turn on');
    await preview.dragMouse({ x: 20, y: height * 0.85 }, { x: width / 2, y: height * 0.7 });
    await saveScreenshot('test-pad-active');
});

test('launch and recovery', async ({ page, preview, saveScreenshot }) => {
    await preview.openApp({ storage: { schemaVersion: 99 } });
    await saveScreenshot('launch-newer-data');
    await page.evaluate(() => fakeOverlayControl.rejectNextCall('getDisplayGeometry', 'WRITE_FAILED'));
    await page.evaluate(() => localStorage.setItem('schemaVersion', '1'));
    await preview.tapButton('Try again');
    await saveScreenshot('launch-failed');
    await page.evaluate(() => {
        fakeOverlayControl.deferNextCall('getDisplayGeometry');
    });
    await preview.tapButton('Try again');
    await saveScreenshot('launch-loading');

    // This appVersion cannot be converted to a string, so Settings throws.
    // React logs the error that the boundary catches.
    await preview.openApp({ deviceInfo: { appVersion: { toString: null } } });
    await page.evaluate(() => (console.error = () => {}));
    await preview.tapButton('Open settings');
    await saveScreenshot('render-error');
});
