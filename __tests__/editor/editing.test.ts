import fc from 'fast-check';
import * as v from 'valibot';
import { hasMinimumSize, MAX_AREA_COUNT } from '../../src/domain/areaLimits';
import { getPositionName } from '../../src/domain/areaNames';
import { BlockAreaSchema } from '../../src/domain/blockArea';
import { getUsableRect } from '../../src/domain/displayGeometry';
import { createDraft, editDraft, redoEdit, reprojectDraft, undoEdit } from '../../src/domain/editing/draft';
import { computeDragRect } from '../../src/domain/editing/dragGeometry';
import { findDragTarget, getHandleCenter, getHandleFrame, HANDLES } from '../../src/domain/editing/handles';
import { getPresetRect } from '../../src/domain/editing/presets';
import { stepRect } from '../../src/domain/editing/steps';
import { containsPoint, normalizeRect, scaleRect } from '../../src/domain/geometry';
import { buildArea, buildAreas } from '../../dev/builders';
import { createDisplayGeometry } from '../../dev/fake/deviceState';

const GEOMETRY = createDisplayGeometry();
const GESTURE_GEOMETRY = createDisplayGeometry(undefined, 'gestures');
const SIZE = { width: 390, height: 756 };
const PRESET_NAMES = {
    box: 'Center',
    leftEdge: 'Left edge',
    rightEdge: 'Right edge',
    topEdge: 'Top edge',
    bottomEdge: 'Bottom edge',
    row: 'Middle row',
    column: 'Middle column',
};

const roundRect = rect => Object.values(scaleRect(rect, SIZE)).map(Math.round);
const buildAreaFromDp = (x, y, width, height) => buildArea(normalizeRect({ x, y, width, height }, SIZE));

describe('any edit sequence', () => {
    const coordinate = fc.integer({ min: -2000, max: 9000 }).map(value => value / 10);
    const point = fc.record({ x: coordinate, y: coordinate });
    const command = fc.record({
        type: fc.constantFrom(
            'draw',
            'preset',
            'move',
            'resize',
            'step',
            'rename',
            'toggleEnabled',
            'delete',
            'undo',
            'redo',
            'reproject',
        ),
        areaIndex: fc.nat(),
        origin: point,
        position: point,
        handle: fc.constantFrom(...HANDLES),
        preset: fc.constantFrom(...Object.keys(PRESET_NAMES)),
        field: fc.constantFrom('x', 'y', 'width', 'height'),
        offset: fc.integer({ min: -400, max: 400 }),
        isRepeat: fc.boolean(),
    });

    function runCommand(draft, { type, areaIndex, origin, position, handle, preset, field, offset, isRepeat }, index) {
        const size = getUsableRect(draft.geometry);
        const area = draft.areas[areaIndex % draft.areas.length];
        const addArea = rect =>
            hasMinimumSize(rect, size)
                ? editDraft(draft, { type: 'add', areaId: `new-${index}`, rect, now: new Date(0) })
                : draft;
        const editArea = createEdit =>
            area ? editDraft(draft, { areaId: area.id, ...createEdit() }, isRepeat) : draft;
        const dragArea = () =>
            editArea(() => ({
                type: 'setRect',
                rect: computeDragRect({ type, area, handle }, origin, position, size),
            }));
        return {
            draw: () => addArea(computeDragRect({ type }, origin, position, size)),
            preset: () => addArea(getPresetRect(preset, size)),
            move: dragArea,
            resize: dragArea,
            step: () => editArea(() => ({ type: 'setRect', rect: stepRect(area, field, offset, size) })),
            rename: () => editArea(() => ({ type, name: `Name ${index}` })),
            toggleEnabled: () => editArea(() => ({ type })),
            delete: () => editArea(() => ({ type })),
            undo: () => undoEdit(draft),
            redo: () => redoEdit(draft),
            reproject: () => reprojectDraft(draft, draft.geometry === GEOMETRY ? GESTURE_GEOMETRY : GEOMETRY),
        }[type]();
    }

    function assertAfterEdits(checkDraft) {
        const commands = fc.array(command, { maxLength: 40, size: 'max' });
        const property = fc.property(fc.nat(MAX_AREA_COUNT), commands, (areaCount, sequence) => {
            const initialAreas = buildAreas(areaCount);
            checkDraft(sequence.reduce(runCommand, createDraft(initialAreas, GEOMETRY)), initialAreas);
        });
        fc.assert(property, { seed: 20250301, numRuns: 500 });
    }

    test('keeps at most 10 areas, each in bounds and at least 24 dp', () => {
        assertAfterEdits(({ areas, geometry }) => {
            expect(areas.length).toBeLessThanOrEqual(MAX_AREA_COUNT);
            expect(areas.filter(area => !v.is(BlockAreaSchema, area))).toEqual([]);
            expect(areas.filter(area => !hasMinimumSize(area, getUsableRect(geometry)))).toEqual([]);
        });
    });

    test('is reverted exactly by undoing all edits', () => {
        assertAfterEdits((draft, initialAreas) => {
            const undoneDraft = draft.undoStack.reduce(undoEdit, draft);
            expect(reprojectDraft(undoneDraft, GEOMETRY).areas).toEqual(initialAreas);
        });
    });

    test('is restored exactly by redoing all undone edits', () => {
        assertAfterEdits(draft => {
            const undoneDraft = draft.undoStack.reduce(undoEdit, draft);
            expect(draft.undoStack.reduce(redoEdit, undoneDraft).areas).toEqual(draft.areas);
        });
    });
});

describe.each([
    ['a 24 dp area', buildAreaFromDp(100, 100, 24, 24)],
    ['a 24 dp area in the top left corner', buildAreaFromDp(0, 0, 24, 24)],
    ['a 24 dp area in the bottom right corner', buildAreaFromDp(366, 732, 24, 24)],
    ['a strip on the right edge', buildAreaFromDp(366, 0, 24, 756)],
])('%s', (_name, area) => {
    const rect = scaleRect(area, SIZE);

    test('has 8 handles that are fully on screen and each start their own resize', () => {
        for (const handle of HANDLES) {
            const center = getHandleCenter(getHandleFrame(rect, SIZE), handle);
            expect(containsPoint({ x: 8, y: 8, width: 374, height: 740 }, center)).toBe(true);
            expect(findDragTarget(center, [area], area, SIZE)).toEqual({ type: 'resize', area, handle });
        }
    });

    test('moves when dragged from its center', () => {
        expect(findDragTarget(getHandleCenter(rect, { x: 0, y: 0 }), [area], area, SIZE).type).toBe('move');
    });
});

test('resizing past the opposite edge stops at 24 dp', () => {
    const target = { type: 'resize', area: buildAreaFromDp(100, 100, 80, 80), handle: { x: -1, y: 1 } } as const;
    expect(roundRect(computeDragRect(target, { x: 100, y: 180 }, { x: 300, y: 0 }, SIZE))).toEqual([156, 100, 24, 24]);
});

test('a drawn edge within 10 dp of a screen edge snaps to it', () => {
    const rect = computeDragRect({ type: 'draw' }, { x: 300, y: 11 }, { x: 380, y: 100 }, SIZE);
    expect(roundRect(rect)).toEqual([300, 11, 90, 89]);
});

test('a strip on the right edge stays attached when its width decreases', () => {
    expect(roundRect(stepRect(buildAreaFromDp(350, 0, 40, 756), 'width', -1, SIZE))).toEqual([351, 0, 39, 756]);
});

test.each(Object.entries(PRESET_NAMES))('the preset %s is named "%s"', (preset, name) => {
    expect(getPositionName(getPresetRect(preset, SIZE))).toBe(name);
});
