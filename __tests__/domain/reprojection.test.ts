import { createDisplayGeometry } from '../../dev/fake/deviceState';
import { getUsableRect } from '../../src/domain/displayGeometry';
import { scaleRect } from '../../src/domain/geometry';
import { isSamePanel, reprojectRects, selectPortraitGeometry } from '../../src/domain/reprojection';

const BUTTONS = createDisplayGeometry();
const GESTURES = createDisplayGeometry(undefined, 'gestures');
const LANDSCAPE = { ...BUTTONS, widthPx: BUTTONS.heightPx, heightPx: BUTTONS.widthPx, rotation: 1 };
const RECT = { x: 0.1, y: 0.5, width: 0.2, height: 0.25 };

function expectRectCloseTo(actual, expected) {
    expect(actual).toEqual(
        Object.fromEntries(Object.entries(expected).map(([key, value]) => [key, expect.closeTo(value, 6)])),
    );
}

test('a navigation mode change keeps the rectangle in dp', () => {
    const [rect] = reprojectRects([RECT], BUTTONS, GESTURES);

    expectRectCloseTo(scaleRect(rect, getUsableRect(GESTURES)), scaleRect(RECT, getUsableRect(BUTTONS)));
});

test('a half turn mirrors the rectangle on the display', () => {
    const upright = { ...BUTTONS, insets: { top: 0, right: 0, bottom: 0, left: 0 } };

    const [rect] = reprojectRects([RECT], upright, { ...upright, rotation: 2 });

    expectRectCloseTo(rect, { x: 0.7, y: 0.25, width: 0.2, height: 0.25 });
});

test('a rectangle that a taller bar hides keeps the minimum size at the edge', () => {
    const [rect] = reprojectRects([{ ...RECT, y: 756 / 780, height: 24 / 780 }], GESTURES, BUTTONS);

    expectRectCloseTo(rect, { ...RECT, y: 732 / 756, height: 24 / 756 });
});

test('a rotated display is the same panel', () => {
    expect(isSamePanel(BUTTONS, LANDSCAPE)).toBe(true);
});

test('in landscape the stored portrait geometry is kept', () => {
    expect(selectPortraitGeometry(LANDSCAPE, GESTURES)).toBe(GESTURES);
});

test('in landscape without a stored geometry the display is turned upright', () => {
    expect(selectPortraitGeometry(LANDSCAPE, null)).toEqual(BUTTONS);
});
