import * as v from 'valibot';
import { getDefaultAreaName, getPositionName } from '../../src/domain/areaNames';
import { AreaNameSchema } from '../../src/domain/blockArea';

const RIGHT_STRIP = { x: 0.9, y: 0.1, width: 0.1, height: 0.8 };

test.each([
    [RIGHT_STRIP, 'Right edge'],
    [{ x: 0.9, y: 0.2, width: 0.1, height: 0.4 }, 'Right edge'],
    [{ x: 0.25, y: 0.35, width: 0.5, height: 0.3 }, 'Center'],
    [{ x: 0, y: 0, width: 1, height: 0.05 }, 'Top edge'],
    [{ x: 0, y: 0.45, width: 1, height: 0.1 }, 'Middle row'],
    [{ x: 0.15, y: 0, width: 0.1, height: 1 }, 'Left column'],
    [{ x: 0.1, y: 0.75, width: 0.25, height: 0.12 }, 'Bottom left'],
    [{ x: 0.4, y: 0.4, width: 0.2, height: 0.2 }, 'Center'],
])('%j is named %s', (rect, expectedName) => {
    expect(getPositionName(rect)).toBe(expectedName);
});

test('a default name that exists gets the first free number', () => {
    expect(getDefaultAreaName(RIGHT_STRIP, [{ name: 'Right edge' }, { name: 'Right edge 2' }])).toBe('Right edge 3');
});

test.each([
    { description: '30 emoji', name: '👻'.repeat(30), isValid: true },
    { description: '31 letters', name: 'a'.repeat(31), isValid: false },
    { description: 'only spaces', name: ' '.repeat(3), isValid: false },
])('AreaNameSchema on $description gives $isValid', ({ name, isValid }) => {
    expect(v.is(AreaNameSchema, name)).toBe(isValid);
});
