import { render, screen } from '@testing-library/react-native';
import { createFaultPoints } from '../../dev/sampleData';
import { createHatchPath } from '../../src/components/ScreenMap/mapPaths';
import { ScreenMap } from '../../src/components/ScreenMap/ScreenMap';
import { containsPoint } from '../../src/domain/geometry';
import { createDisplayGeometry, DEFAULT_REGION } from '../support';

test('the heat map has as many SVG nodes for 4,000 touches as for one', () => {
    const [fewNodeCount, manyNodeCount] = [1, 4000].map(touchCount => {
        const touches = createFaultPoints('Scattered', touchCount);
        render(<ScreenMap geometry={createDisplayGeometry()} height={264} touches={touches} />);
        return screen.root.findAll(node => typeof node.type === 'string' && node.type.startsWith('RNSVG')).length;
    });

    expect(fewNodeCount).toBeGreaterThan(0);
    expect(manyNodeCount).toBe(fewNodeCount);
});

test('the hatching lies on both bars and nowhere between them', () => {
    const interior = { ...DEFAULT_REGION, y: DEFAULT_REGION.y + 1, height: DEFAULT_REGION.height - 2 };

    const path = createHatchPath({ width: 390, height: 844 }, DEFAULT_REGION, 12);

    const points = [...path.matchAll(/[ML]([\d.]+) ([\d.]+)/g)].map(([, x, y]) => ({ x: Number(x), y: Number(y) }));
    expect(points.filter(point => containsPoint(interior, point))).toEqual([]);
    expect(points.map(point => point.y)).toEqual(expect.arrayContaining([0, 844]));
});
