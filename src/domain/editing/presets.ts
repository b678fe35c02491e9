import type { Rect, Size } from '../geometry';

const STRIP_THICKNESS_DP = 40;
const BOX_SIDE_DP = 96;

export type Preset = 'box' | 'leftEdge' | 'rightEdge' | 'topEdge' | 'bottomEdge' | 'row' | 'column';

/** Returns fractions; `usableSize` is in dp. */
export function getPresetRect(preset: Preset, usableSize: Size): Rect {
    const sideDp = preset === 'box' ? BOX_SIDE_DP : STRIP_THICKNESS_DP;
    const width = sideDp / usableSize.width;
    const height = sideDp / usableSize.height;
    const box = { x: (1 - width) / 2, y: (1 - height) / 2, width, height };
    const column = { ...box, y: 0, height: 1 };
    const row = { ...box, x: 0, width: 1 };
    return {
        box,
        column,
        row,
        leftEdge: { ...column, x: 0 },
        rightEdge: { ...column, x: 1 - width },
        topEdge: { ...row, y: 0 },
        bottomEdge: { ...row, y: 1 - height },
    }[preset];
}
