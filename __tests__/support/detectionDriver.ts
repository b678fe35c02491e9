import { act, fireEvent, screen } from '@testing-library/react-native';
import { advanceTime, buildRun, buildSamples, readStoredValue, renderApp } from './index';
import { pressButton, pressControl } from './interactions';

/** Returns `count` points within 5 dp of `center`. */
export function createCluster(center, count = 10) {
    return Array.from({ length: count }, (_, index) => ({
        x: center.x + (index % 3) * 0.005,
        y: center.y + (index % 2) * 0.003,
    }));
}

export async function openSetup(options = {}) {
    const app = await renderApp(options);
    await pressButton(/Find ghost touches/);
    return app;
}

export async function pressStart(durationLabel = '1 min') {
    await pressControl('radio', durationLabel);
    await pressButton('Start');
}

export async function startRun({ durationLabel = '1 min', ...options } = {}) {
    const app = await openSetup(options);
    await pressStart(durationLabel);
    return app;
}

export async function emitTaps(fake, points) {
    await act(async () => points.forEach(point => fake.emitTap(point)));
}

export async function endRun(fake, reason = 'deadline') {
    await act(async () => fake.endCapture(reason));
    await advanceTime();
}

/** Returns seed options with a stored run that has one tap at each of `points`. */
export function seedRun(points, runOverrides = {}) {
    return {
        runs: [buildRun({ touchCount: points.length, ...runOverrides })],
        storage: { 'samples:run-1': buildSamples(points, { intervalMs: 100 }) },
    };
}

export async function openNewestRun() {
    fireEvent.press(screen.getAllByRole('button', { name: /^[\d,]+ touch/ })[0]);
    await advanceTime();
}

export async function openResult(options) {
    const app = await openSetup(options);
    await openNewestRun();
    return app;
}

export async function readNewestRun() {
    const [run] = await readStoredValue('runs');
    return {
        run,
        samples: await readStoredValue(`samples:${run.id}`),
        suggestions: await readStoredValue(`suggestions:${run.id}`),
    };
}
