import type { BlockArea } from '../src/domain/blockArea';
import type { DetectionRun } from '../src/domain/detection/detectionRun';
import type { TouchSample } from '../src/domain/detection/touchSample';
import { getUsableRect } from '../src/domain/displayGeometry';
import {
    convertToFractions,
    normalizeRect,
    type Point,
    type Rect,
    scaleRect,
    translateRect,
} from '../src/domain/geometry';
import { createDisplayGeometry } from './fake/deviceState';

const TIMESTAMP = '2025-03-01T10:00:00.000Z';

/** The usable region of the default display, in dp from the display's top left corner. */
export const DEFAULT_REGION = getUsableRect(createDisplayGeometry());

export function buildArea(overrides: Partial<BlockArea> = {}): BlockArea {
    return {
        id: 'area-1',
        name: 'Area 1',
        x: 0.25,
        y: 0.25,
        width: 0.5,
        height: 0.25,
        enabled: true,
        source: 'manual',
        createdAt: TIMESTAMP,
        updatedAt: TIMESTAMP,
        ...overrides,
    };
}

/** `rect` is in dp from the default display's top left corner. */
export function buildAreaAt(rect: Rect, overrides: Partial<BlockArea> = {}): BlockArea {
    return buildArea({
        ...normalizeRect(rect, DEFAULT_REGION),
        ...convertToFractions(rect, DEFAULT_REGION),
        ...overrides,
    });
}

/** Converts `fractions` of `region` to whole dp from the display's top left corner. */
export function convertToDisplayRect(fractions: Rect, region = DEFAULT_REGION): Rect {
    const { x, y, width, height } = translateRect(scaleRect(fractions, region), region);
    return { x: Math.round(x), y: Math.round(y), width: Math.round(width), height: Math.round(height) };
}

/** Returns up to 15 small, separate areas in rows of 5 across the top half, named "Area 1" onward. */
export function buildAreas(areaCount: number): BlockArea[] {
    return Array.from({ length: areaCount }, (_, index) =>
        buildArea({
            id: `area-${index + 1}`,
            name: `Area ${index + 1}`,
            x: 0.05 + (index % 5) * 0.19,
            y: 0.1 + Math.floor(index / 5) * 0.15,
            width: 0.12,
            height: 0.08,
        }),
    );
}

/** `endedAt` defaults to `durationSec` after `startedAt`. */
export function buildRun(overrides: Partial<DetectionRun> = {}): DetectionRun {
    const { durationSec = 60, startedAt = TIMESTAMP, displayGeometry = createDisplayGeometry() } = overrides;
    return {
        id: 'run-1',
        durationSec,
        startedAt,
        endedAt: new Date(Date.parse(startedAt) + durationSec * 1000).toISOString(),
        status: 'completed',
        touchCount: 0,
        screenW: displayGeometry.widthPx,
        screenH: displayGeometry.heightPx,
        wasCharging: false,
        displayGeometry,
        ...overrides,
    };
}

/** Returns a 'down' and an 'up' for each of `points` (fractions), one tap every `intervalMs`. */
export function buildSamples(points: readonly Point[], { runId = 'run-1', intervalMs = 1000 } = {}): TouchSample[] {
    return points.flatMap(({ x, y }, index): TouchSample[] => [
        { runId, t: index * intervalMs, x, y, action: 'down', pointerId: 0 },
        { runId, t: index * intervalMs + Math.min(40, intervalMs), x, y, action: 'up', pointerId: 0 },
    ]);
}
