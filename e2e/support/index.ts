import { expect, test as baseTest } from '@playwright/test';
import { Preview } from './Preview';
import { Touchscreen } from './Touchscreen';

export { buildArea, buildAreaAt, buildAreas, buildRun, convertToDisplayRect, DEFAULT_REGION } from '../../dev/builders';
export { expect };

export const test = baseTest.extend<{ preview: Preview; touchscreen: Touchscreen }>({
    // Fails the test on any console error, console warning or uncaught exception.
    page: async ({ page }, runTest) => {
        const messages = new Set<string>();
        page.on('console', message => ['error', 'warning'].includes(message.type()) && messages.add(message.text()));
        page.on('pageerror', error => messages.add(error.stack ?? error.message));
        await runTest(page);
        expect([...messages], 'console errors and warnings').toEqual([]);
    },
    preview: ({ page }, runTest) => runTest(new Preview(page)),
    touchscreen: async ({ context, page }, runTest) => runTest(new Touchscreen(await context.newCDPSession(page))),
});
