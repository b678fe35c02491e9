import { MS_PER_DAY } from '../src/domain/calendar';
import type { DisplayGeometry } from '../src/domain/displayGeometry';
import type { Point, Rect } from '../src/domain/geometry';
import { buildArea, buildRun, buildSamples } from './builders';
import { getCurrentEpochDay } from './fake/deviceState';
import { createSeed, type Seed, type SeedOptions } from './seed';

/** Where each simulated fault produces touches, in fractions of the usable region. */
export const FAULT_REGIONS = {
    Spot: { x: 0.13, y: 0.76, width: 0.14, height: 0.06 },
    Edge: { x: 0.95, y: 0.22, width: 0.05, height: 0.3 },
    Corner: { x: 0, y: 0, width: 0.1, height: 0.05 },
    Row: { x: 0, y: 0.605, width: 1, height: 0.015 },
    Scattered: { x: 0, y: 0, width: 1, height: 1 },
} satisfies Record<string, Rect>;

export type FaultKind = keyof typeof FAULT_REGIONS;

const DAILY_COUNTS = [212, 260, 198, 340, 305, 420, 388, 455, 520, 470, 690, 745, 880, 1102];

/** Returns the same pseudo-random points on every call. */
export function createFaultPoints(kind: FaultKind, pointCount: number): Point[] {
    const { x, y, width, height } = FAULT_REGIONS[kind];
    let generatorState = 20_250_301;
    const getRandom = (): number => {
        generatorState = (generatorState * 48_271) % 2_147_483_647;
        return generatorState / 2_147_483_647;
    };
    return Array.from({ length: pointCount }, () => ({ x: x + getRandom() * width, y: y + getRandom() * height }));
}

/** Returns a phone that blocks two areas and has two weeks of counts and three earlier runs. */
export function createSampleSeed(displayGeometry: DisplayGeometry, overrides: SeedOptions = {}): Seed {
    const getTimestamp = (daysAgo: number): string => new Date(Date.now() - daysAgo * MS_PER_DAY).toISOString();
    const timestamps = { createdAt: getTimestamp(DAILY_COUNTS.length), updatedAt: getTimestamp(DAILY_COUNTS.length) };
    const areas = [
        buildArea({
            id: 'edge',
            name: 'Right edge',
            x: 0.9,
            y: 0.17,
            width: 0.1,
            height: 0.4,
            source: 'detected',
            ...timestamps,
        }),
        buildArea({ id: 'spot', name: 'Bottom left', x: 0.08, y: 0.73, width: 0.24, height: 0.12, ...timestamps }),
    ];
    const blockedTouchCounts = DAILY_COUNTS.flatMap((dailyCount, dayIndex) =>
        areas.map(({ id }, areaIndex) => {
            const count = Math.round(areaIndex === 0 ? dailyCount : dailyCount / 6);
            const epochDay = getCurrentEpochDay() - (DAILY_COUNTS.length - 1 - dayIndex);
            return { epochDay, areaId: id, count, chargingCount: Math.round(count * 0.82) };
        }),
    );
    const recordings = [
        {
            daysAgo: 1,
            wasCharging: true,
            points: [
                ...createFaultPoints('Edge', 78),
                ...createFaultPoints('Spot', 28),
                ...createFaultPoints('Corner', 18),
            ],
        },
        { daysAgo: 6, points: createFaultPoints('Edge', 22) },
        { daysAgo: 13, points: [] },
    ].map(({ daysAgo, points, wasCharging = false }, index) => {
        const runId = `run-${index + 1}`;
        return {
            run: buildRun({
                id: runId,
                durationSec: 300,
                startedAt: getTimestamp(daysAgo),
                touchCount: points.length,
                wasCharging,
                displayGeometry,
            }),
            samples: buildSamples(points, { runId, intervalMs: 2400 }),
        };
    });
    return createSeed({
        areas,
        blockedTouchCounts,
        displayGeometry,
        state: 'active',
        runs: recordings.map(({ run }) => run),
        storage: Object.fromEntries(recordings.map(({ run, samples }) => [`samples:${run.id}`, samples])),
        ...overrides,
    });
}
