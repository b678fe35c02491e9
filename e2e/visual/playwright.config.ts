import { defineConfig } from '@playwright/test';
import e2eConfig from '../playwright.config';

export default defineConfig({
    ...e2eConfig,
    testMatch: '*.screenshots.ts',
    outputDir: '../../test-results/screenshots',
    workers: '50%',
    fullyParallel: true,
    use: { ...e2eConfig.use, reducedMotion: 'reduce' },
    webServer: { ...e2eConfig.webServer, cwd: '../..' },
    projects: [
        { name: 'phone', testIgnore: 'readme.*' },
        { name: 'small', testIgnore: 'readme.*', use: { viewport: { width: 320, height: 568 } } },
        { name: 'tablet', testIgnore: 'readme.*', use: { viewport: { width: 800, height: 1280 } } },
        { name: 'readme', testMatch: 'readme.*' },
    ],
});
