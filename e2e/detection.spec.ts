import { buildArea, expect, test } from './support';

async function openSetup(preview, options = {}) {
    await preview.openApp(options);
    await preview.app.getByRole('button', { name: 'Find ghost touches' }).click();
    await preview.app.getByRole('radio', { name: '1 min' }).click();
}

async function pressStart(preview) {
    await preview.app.getByRole('button', { name: 'Start' }).click();
    await preview.app.getByRole('timer').waitFor();
}

async function startRun(preview, options = {}) {
    await openSetup(preview, options);
    await pressStart(preview);
}

/** Stops the clock one second into the run, since the stop gesture ignores the pointers of the first half second. */
async function startRunWithPausedClock(page, preview) {
    await openSetup(preview);
    await preview.pauseClock();
    await pressStart(preview);
    await page.clock.runFor(1000);
}

test('five taps in a corner become a detected area', async ({ preview, touchscreen }) => {
    await startRun(preview);
    for (const offset of [0, 4, 8, 2, 6]) {
        await touchscreen.tapPointer(0, { x: 10 + offset, y: 60 - offset });
    }
    await expect(preview.app.getByText('5 touches so far')).toBeVisible();
    await preview.runControl('Finish run now');

    await expect(preview.app.getByLabel('Touches: 5')).toBeVisible();
    await expect(preview.app.getByRole('button', { name: /^Accept/ })).toHaveCount(1);
    await preview.app.getByRole('button', { name: 'Accept Top left' }).click();
    await preview.app.getByRole('button', { name: 'Save' }).click();

    await expect(preview.app.getByRole('button', { name: 'Edit areas' })).toBeVisible();
    expect(await preview.readStoredValue('areas')).toMatchObject([{ name: 'Top left', source: 'detected' }]);
});

test('a run without input finds no ghost touches', async ({ preview }) => {
    await startRun(preview);
    await preview.runControl('Finish run now');

    await expect(preview.app.getByText('No ghost touches found; try a longer run or check Tips.')).toBeVisible();
});

test('two fingers stop a run beside a stuck pointer and ghost taps', async ({ page, preview, touchscreen }) => {
    await startRunWithPausedClock(page, preview);
    await touchscreen.pressPointer(0, { x: 380, y: 200 });
    await page.clock.runFor(600);
    await touchscreen.pressPointer(1, { x: 120, y: 700 });
    await touchscreen.pressPointer(2, { x: 220, y: 700 });
    for (let tapIndex = 0; tapIndex < 5; tapIndex++) {
        await touchscreen.tapPointer(3, { x: 20, y: 300 });
        await page.clock.runFor(150);
    }
    await page.clock.resume();

    await expect(preview.app.getByText('Run cancelled')).toBeVisible();
    await expect(preview.app.getByLabel('Touches: 6')).toBeVisible();
});

test('five pointers that land together do not stop a run', async ({ page, preview, touchscreen }) => {
    await startRunWithPausedClock(page, preview);
    for (const pointerId of [0, 1, 2, 3, 4]) {
        await touchscreen.pressPointer(pointerId, { x: 40 + pointerId * 70, y: 700 });
    }
    await page.clock.runFor(4000);

    await expect(preview.app.getByText('5 touches so far')).toBeVisible();
});

test('Back does not end a run', async ({ preview, touchscreen }) => {
    await startRun(preview);
    await preview.pressBack();
    await touchscreen.tapPointer(0, { x: 10, y: 60 });
    await expect(preview.app.getByText('1 touch so far')).toBeVisible();
});

test('a call cancels a run and restores the windows', async ({ preview }) => {
    await startRun(preview, { areas: [buildArea({ y: 0, height: 0.05 })], state: 'active' });
    await expect(preview.areaWindows).toHaveCount(0);
    await preview.runControl('Interrupt with a call');

    await expect(preview.app.getByText('Run cancelled')).toBeVisible();
    await expect(preview.areaWindows).toHaveCount(1);
});

test('a reload during a run keeps its checkpointed touches', async ({ preview }) => {
    await startRun(preview);
    await preview.runControl('Spot');
    await expect.poll(async () => (await preview.readStoredValue('runs'))[0].touchCount).toBe(40);
    await preview.restartApp();
    await preview.app.getByRole('button', { name: 'Find ghost touches' }).click();

    await expect(preview.app.getByRole('button', { name: /40 touches.*cancelled/ })).toBeVisible();
});
