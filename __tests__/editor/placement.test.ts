import { createTouchObstacles } from '../../src/domain/editing/obstacles';

const REGION = { x: 10, y: 40, width: 96, height: 96 };

function getTouchRects(...touches) {
    return createTouchObstacles(touches, REGION).map(obstacle => obstacle.rect);
}

test('touches in neighboring cells of a row form one obstacle', () => {
    expect(getTouchRects({ x: 0.6, y: 0.3 }, { x: 0.3, y: 0.3 })).toEqual([{ x: 34, y: 64, width: 48, height: 24 }]);
});

test('an empty cell separates two obstacles', () => {
    expect(getTouchRects({ x: 0.1, y: 0 }, { x: 0.6, y: 0 })).toEqual([
        { x: 10, y: 40, width: 24, height: 24 },
        { x: 58, y: 40, width: 24, height: 24 },
    ]);
});

test('an obstacle on the right edge does not continue into the next row', () => {
    expect(getTouchRects({ x: 1, y: 0 }, { x: 0, y: 0.3 })).toEqual([
        { x: 106, y: 40, width: 24, height: 24 },
        { x: 10, y: 64, width: 24, height: 24 },
    ]);
});
