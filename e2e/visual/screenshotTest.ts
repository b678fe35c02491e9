import type { Page } from '@playwright/test';
import { test as previewTest } from '../support';

export const COLOR_SCHEMES = ['light', 'dark'] as const;

/** Scrolls the visible page by `pageIndex` windows, and returns whether content is left below. */
function scrollToPage(page: Page, pageIndex: number) {
    return page.evaluate(index => {
        const scrollView = [...document.querySelectorAll('#app div')].findLast(
            element => element.checkVisibility() && getComputedStyle(element).overflowY === 'auto',
        );
        if (scrollView === undefined) {
            return false;
        }
        scrollView.scrollTop = index * scrollView.clientHeight * 0.9;
        const content = scrollView.firstElementChild.lastElementChild;
        return content.getBoundingClientRect().bottom > scrollView.getBoundingClientRect().bottom + 1;
    }, pageIndex);
}

type SaveScreenshot = (name: string, options?: { includesScrolledPages?: boolean }) => Promise<void>;

export const test = previewTest.extend<{ saveScreenshot: SaveScreenshot }>({
    // Writes screenshots/<project>/<color scheme>/<name>.png for both color schemes.
    saveScreenshot: ({ page }, runTest, { project }) =>
        runTest(async (name, { includesScrolledPages = false } = {}) => {
            for (let pageIndex = 0, hasNextPage = true; hasNextPage; pageIndex++) {
                hasNextPage = (await scrollToPage(page, pageIndex)) && includesScrolledPages;
                for (const colorScheme of COLOR_SCHEMES) {
                    await page.emulateMedia({ colorScheme });
                    await page.waitForTimeout(150);
                    const fileName = pageIndex === 0 ? name : `${name}-${pageIndex + 1}`;
                    await page.screenshot({
                        animations: 'disabled',
                        path: `screenshots/${project.name}/${colorScheme}/${fileName}.png`,
                    });
                }
            }
        }),
});

export const ALL_PAGES = { includesScrolledPages: true };
