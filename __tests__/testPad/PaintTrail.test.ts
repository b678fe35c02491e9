import { PaintTrail } from '../../src/screens/TestPad/PaintTrail';

test('a short move is painted as a line', () => {
    const trail = new PaintTrail();

    trail.paintSegment({ x: 10, y: 10 }, { x: 30, y: 10 });

    expect(trail.paths).toEqual(['M10 10L30 10h.1']);
});

test('a jump across a dead patch is not joined', () => {
    const trail = new PaintTrail();

    trail.paintSegment({ x: 10, y: 10 }, { x: 200, y: 10 });

    expect(trail.paths).toEqual(['M200 10L200 10h.1']);
});

test('repeated ghost taps on one spot do not grow the paths', () => {
    const trail = new PaintTrail();

    for (let index = 0; index < 10_000; index++) {
        trail.paintSegment({ x: 10, y: 10 }, { x: 10, y: 10 });
    }

    expect(trail.paths).toEqual(['M10 10L10 10h.1']);
});
