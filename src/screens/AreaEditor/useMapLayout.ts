import { useMemo } from 'react';
import { useSafeAreaFrame, useSafeAreaInsets } from 'react-native-safe-area-context';
import { useFittedMapHeight } from '../../components/ScreenMap/useFittedMapHeight';
import { type DisplayGeometry, getDisplaySize, getUsableRect } from '../../domain/displayGeometry';
import { createRectFromEdges, type Rect, type Size } from '../../domain/geometry';
import { SPACE } from '../../theme/metrics';

export interface MapLayout {
    mapHeight: number;
    /** 1 unless the window is smaller than the display. */
    scale: number;
    /** The usable region on the display, in dp. */
    usableSize: Size;
    /** The usable region as drawn, in window coordinates. */
    region: Rect;
    /** Where the toolbar and the menu may lie, in window coordinates. */
    panelBounds: Rect;
    windowHeight: number;
}

/** The map is centered in the window. */
export function useMapLayout(geometry: DisplayGeometry): MapLayout {
    const { width: windowWidth, height: windowHeight } = useSafeAreaFrame();
    const { left, top, right, bottom } = useSafeAreaInsets();
    const mapHeight = useFittedMapHeight(geometry);
    return useMemo(() => {
        const displaySize = getDisplaySize(geometry);
        const { x, y, width, height } = getUsableRect(geometry);
        const scale = mapHeight / displaySize.height;
        return {
            mapHeight,
            scale,
            windowHeight,
            usableSize: { width, height },
            region: {
                x: (windowWidth - displaySize.width * scale) / 2 + x * scale,
                y: (windowHeight - mapHeight) / 2 + y * scale,
                width: width * scale,
                height: height * scale,
            },
            panelBounds: createRectFromEdges(
                left + SPACE.sm,
                top + SPACE.sm,
                windowWidth - right - SPACE.sm,
                windowHeight - bottom - SPACE.sm,
            ),
        };
    }, [geometry, mapHeight, windowWidth, windowHeight, left, top, right, bottom]);
}
