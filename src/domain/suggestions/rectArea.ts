import type { Size } from '../geometry';

export function getRectArea({ width, height }: Size): number {
    return width * height;
}
