import { expect, type Page } from '@playwright/test';
import { createDisplayGeometry, type DeviceState } from '../../dev/fake/deviceState';
import { DEVICE_STORAGE_KEY } from '../../dev/preview/storageKey';
import { createSampleSeed } from '../../dev/sampleData';
import { createSeed, type Seed, type SeedOptions } from '../../dev/seed';
import type { Point } from '../../src/domain/geometry';

/** Drives the browser preview at phone size. Points are in dp from the display's top left corner. */
export class Preview {
    constructor(private page: Page) {}

    /** The app without the stand-ins. */
    get app() {
        return this.page.locator('#app');
    }

    get areaWindows() {
        return this.page.getByTestId('area-window');
    }

    get floatingButton() {
        return this.page.getByRole('button', { name: 'Floating button' });
    }

    get shade() {
        return this.page.getByRole('region', { name: 'Shade' });
    }

    get tile() {
        return this.shade.getByRole('button', { name: 'Tile:' });
    }

    get notification() {
        return this.shade.getByRole('article', { name: 'Notification' });
    }

    /** Replaces all data and launches the app; by default it is onboarded, with both permissions and no areas. */
    async openApp(options: SeedOptions = {}) {
        await this.loadSeed(
            createSeed({ displayGeometry: createDisplayGeometry(this.page.viewportSize()), ...options }),
        );
    }

    async openAppWithSampleData(overrides: SeedOptions = {}) {
        await this.loadSeed(createSampleSeed(createDisplayGeometry(this.page.viewportSize()), overrides));
    }

    /** Taps the app's first button whose name matches `name`; a string matches the start of the name. */
    async tapButton(name: string | RegExp) {
        const pattern = typeof name === 'string' ? new RegExp(`^${name}`) : name;
        await this.app.getByRole('button', { name: pattern }).first().tap();
    }

    /** In whole dp, since the press animation adds floating-point error. */
    async getButtonCenter(name: string) {
        const { x, y, width, height } = await this.app.getByRole('button', { name, exact: true }).boundingBox();
        return { x: Math.floor(x + width / 2), y: Math.floor(y + height / 2) };
    }

    async tapRadio(name: string) {
        await this.app.getByRole('radio', { name }).tap();
    }

    /** Freezes the page's time until `page.clock.resume`, so that the machine's speed cannot affect a timed gesture. */
    async pauseClock() {
        await this.page.clock.install();
        // The page's clock runs until the pause takes effect, and `pauseAt` rejects a time in its past.
        await this.page.clock.pauseAt(Date.now() + 60_000);
    }

    async restartApp() {
        await this.page.reload();
        await this.waitForLaunch();
    }

    async pressBack() {
        await this.clickNavigationButton('System back');
    }

    async openOtherApp() {
        await this.clickNavigationButton('Other app');
    }

    async toggleShade() {
        await this.page.getByRole('button', { name: 'Preview controls' }).click();
    }

    /** Opens the shade and clicks the control `name` ("Reboot", "Spot", "Finish run now"), which closes it again. */
    async runControl(name: string) {
        await this.toggleShade();
        await this.shade.getByRole('button', { name, exact: true }).click();
    }

    async toggleControl(name: 'Charging' | 'Gesture navigation') {
        await this.toggleShade();
        await this.shade.getByRole('switch', { name }).click();
        await this.toggleShade();
    }

    /** Requires the overlay permission page to be in front. Returns to the app. */
    async grantOverlayPermission() {
        await this.page.getByRole('switch', { name: 'Allow display over other apps' }).check();
        await this.pressBack();
    }

    /** Requires the other app to be in front. */
    async expectTapCounts({ received, blocked }: { received: number; blocked: number }) {
        await expect(this.page.getByLabel('Taps received')).toHaveText(String(received));
        await expect(this.page.getByLabel('Taps blocked')).toHaveText(String(blocked));
    }

    async dragMouse(start: Point, end: Point) {
        await this.page.mouse.move(start.x, start.y);
        await this.page.mouse.down();
        await this.page.mouse.move(end.x, end.y, { steps: 12 });
        await this.page.mouse.up();
    }

    /** Returns the parsed AsyncStorage value under `key`, or null. */
    async readStoredValue(key: string) {
        return JSON.parse(await this.page.evaluate(storageKey => localStorage.getItem(storageKey), key));
    }

    async readDeviceState(): Promise<DeviceState> {
        return this.readStoredValue(DEVICE_STORAGE_KEY);
    }

    private async loadSeed({ storageEntries, deviceState }: Seed) {
        // An empty page of the same origin, where no running app can overwrite the seed.
        await this.page.route(
            '/blank',
            route => route.fulfill({ contentType: 'text/html', body: '<link rel="icon" href="data:,">' }),
            { times: 1 },
        );
        await this.page.goto('/blank');
        await this.page.evaluate(
            entries => {
                localStorage.clear();
                Object.entries(entries).forEach(([key, value]) => localStorage.setItem(key, value));
            },
            { ...storageEntries, [DEVICE_STORAGE_KEY]: JSON.stringify(deviceState) },
        );
        await this.page.goto('/?frameless');
        await this.waitForLaunch();
    }

    private async waitForLaunch() {
        await this.app.getByRole('button').first().waitFor({ timeout: 60_000 });
        await this.page.evaluate(() => document.fonts.ready);
    }

    private async clickNavigationButton(name: string) {
        await this.page.getByRole('navigation', { name: 'System navigation' }).getByRole('button', { name }).click();
    }
}
