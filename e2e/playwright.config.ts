import { existsSync } from 'node:fs';
import path from 'node:path';
import { defineConfig } from '@playwright/test';

const CHROMIUM_COMMANDS = ['chromium', 'chromium-browser', 'google-chrome'];

const port = process.env.E2E_PORT ?? '5190';
const baseURL = `http://127.0.0.1:${port}`;

function findChromium(): string {
    const executablePath = (process.env.PATH ?? '')
        .split(path.delimiter)
        .flatMap(directory => CHROMIUM_COMMANDS.map(command => path.join(directory, command)))
        .find(candidate => existsSync(candidate));
    if (executablePath === undefined) {
        throw new Error(`PATH contains none of: ${CHROMIUM_COMMANDS.join(', ')}`);
    }
    return executablePath;
}

export default defineConfig({
    testMatch: '*.spec.ts',
    outputDir: `../test-results/${port}`,
    reporter: 'list',
    workers: 1,
    timeout: 90_000,
    expect: { timeout: 15_000 },
    use: {
        baseURL,
        viewport: { width: 390, height: 844 },
        hasTouch: true,
        actionTimeout: 15_000,
        screenshot: 'only-on-failure',
        launchOptions: { executablePath: findChromium() },
    },
    webServer: {
        command: `npm run dev -- --port ${port} --strictPort`,
        cwd: '..',
        env: { E2E_PORT: port },
        url: baseURL,
        // The default SIGKILL leaves Vite's lock file behind, which can refuse a run that starts right after this one.
        gracefulShutdown: { signal: 'SIGTERM', timeout: 5000 },
    },
});
