import * as v from 'valibot';
import { buildArea } from '../../dev/builders';
import { BlockAreaSchema } from '../../src/domain/blockArea';
import { extendArea } from '../../src/domain/detection/detectedAreas';

test('an edge strip whose edge has a rounding error can be extended over a full row', () => {
    const strip = buildArea({ x: 0.9, width: 0.1 + 1e-9 });

    const extendedArea = extendArea(strip, { x: 0, y: 0.3, width: 1, height: 0.05 }, new Date());

    expect(v.is(BlockAreaSchema, extendedArea)).toBe(true);
});
