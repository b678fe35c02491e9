import { screen } from '@testing-library/react-native';
import { buildAreas } from '../support';
import { openEditor, sendPointer } from '../support/editorDriver';

const FIRST_AREA_CENTER = { x: 43, y: 146 };
const EMPTY_POINT = { x: 100, y: 600 };

const findAllElements = root => root.findAll(() => true);

/** Returns the elements that one drag frame rendered. A rendered element has a new props object. */
async function findRenderedElements(areaCount: number, origin) {
    await openEditor({ areas: buildAreas(areaCount) });
    await sendPointer('Down', 0, origin);
    await sendPointer('Move', 0, { x: origin.x + 40, y: origin.y + 40 });
    const previousProps = new Set(findAllElements(screen.UNSAFE_root).map(element => element.props));
    await sendPointer('Move', 0, { x: origin.x + 45, y: origin.y + 45 });
    return findAllElements(screen.UNSAFE_root).filter(element => !previousProps.has(element.props));
}

test.each([
    ['moving 1 of 1 areas', 1, FIRST_AREA_CENTER, 'area-area-1'],
    ['moving 1 of 10 areas', 10, FIRST_AREA_CENTER, 'area-area-1'],
    ['drawing the first area', 0, EMPTY_POINT, 'draw-preview'],
    ['drawing the tenth area', 9, EMPTY_POINT, 'draw-preview'],
])('a frame of %s renders only that area and its label', async (_name, areaCount, origin, testID) => {
    const renderedElements = await findRenderedElements(areaCount, origin);
    const areaElements = findAllElements(screen.UNSAFE_root.findByProps({ testID }));
    expect(renderedElements.length).toBeGreaterThan(0);
    expect(renderedElements.filter(element => !areaElements.includes(element)).map(({ type }) => type)).toEqual([]);
});
