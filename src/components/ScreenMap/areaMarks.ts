import { describeRect } from '../../domain/areaNames';
import type { BlockArea } from '../../domain/blockArea';
import { type DisplayGeometry, getUsableRect } from '../../domain/displayGeometry';
import type { MapMark } from './MarkLayer';

export function createAreaMarks(areas: readonly BlockArea[]): MapMark[] {
    return areas.map((area, index) => ({
        rect: area,
        kind: area.enabled ? 'area' : 'disabledArea',
        number: index + 1,
    }));
}

export function describeAreaMap(areas: readonly BlockArea[], geometry: DisplayGeometry): string {
    const descriptions = areas.map(
        area => `${describeRect(area, getUsableRect(geometry))}${area.enabled ? '' : ', disabled'}.`,
    );
    return ['Screen map.', ...descriptions].join(' ');
}
