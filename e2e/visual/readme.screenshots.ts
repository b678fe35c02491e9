import { COLOR_SCHEMES, test } from './screenshotTest';

const HIDDEN_CONTROLS_STYLE = '.controls-button, .navigation-bar, .navigation-scrim { display: none }';
const COMPOSITE_STYLE = `
    body { display: flex; gap: 24px; width: max-content; margin: 0; padding: 2px }
    img { border-radius: 32px; box-shadow: 0 0 0 2px #8a8f9966 }`;

for (const colorScheme of COLOR_SCHEMES) {
    test(`docs/screenshots/${colorScheme}.png`, async ({ page, preview }) => {
        const images: string[] = [];
        async function addImage() {
            await page.mouse.move(0, 0);
            await page.waitForTimeout(600);
            const png = await page.screenshot({ style: HIDDEN_CONTROLS_STYLE });
            images.push(`<img src="data:image/png;base64,${png.toString('base64')}">`);
        }

        await page.emulateMedia({ colorScheme });
        await preview.openAppWithSampleData();
        await preview.toggleControl('Gesture navigation');
        await addImage();
        await preview.tapButton('Blocked touches');
        await addImage();

        await preview.openAppWithSampleData({ areas: [], state: 'off' });
        await preview.toggleControl('Gesture navigation');
        await preview.tapButton('Find ghost touches');
        await preview.tapButton('124 touches');
        await addImage();
        await preview.tapButton('Accept all');
        await addImage();

        const [home, blockedTouches, result, editor] = images;
        await page.goto('about:blank');
        await page.setViewportSize({ width: 1700, height: 900 });
        await page.setContent(
            `<!doctype html><style>${COMPOSITE_STYLE}</style>${home}${editor}${result}${blockedTouches}`,
        );
        await page.locator('body').screenshot({ path: `docs/screenshots/${colorScheme}.png`, omitBackground: true });
    });
}
