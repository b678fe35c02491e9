import { type ReactNode, useRef, useState } from 'react';
import { type LayoutChangeEvent, StyleSheet, View } from 'react-native';
import { clampPosition } from '../../domain/editing/placement';
import type { GestureListener } from '../../domain/editing/PointerTracker';
import { clampNumber, containsPoint, type Point, type Rect, scaleRect } from '../../domain/geometry';
import { FLOATING_SHADOW, RADII, SPACE } from '../../theme/metrics';
import { applyOpacity, TINT_OPACITY } from '../../theme/palette';
import { usePalette } from '../../theme/ThemeProvider';
import { TrackedSurface } from './TrackedSurface';
import type { MapLayout } from './useMapLayout';
import type { ToolbarPlacement } from './useToolbarPlacement';

const GRIP_SIZE = { width: 96, height: 20 };

interface Props {
    layout: MapLayout;
    placement: ToolbarPlacement;
    isHidden: boolean;
    /** An open section extends the toolbar downward, or upward with `opensUpward`. */
    hasSection: boolean;
    opensUpward: boolean;
    /** An area that stays visible through the panel, in fractions of the usable region. */
    revealedArea: Rect | undefined;
    children: ReactNode;
}

/**
 * The floating panel. A drag on any part that is not a button moves it, and a tap on its grip moves it to the other
 * end.
 */
export function ToolbarFrame(props: Props): ReactNode {
    const { layout, placement, isHidden, hasSection, opensUpward, revealedArea, children } = props;
    const palette = usePalette();
    const { panelBounds: bounds, region, windowHeight } = layout;
    const { rect, pinToolbar, setHeight } = placement;
    const [measuredHeight, setMeasuredHeight] = useState(rect.height);
    const [draggedPosition, setDraggedPosition] = useState<Point | null>(null);
    // The release can arrive before the last move has rendered.
    const releasePosition = useRef<Point>(rect);

    const sectionHeight = hasSection ? Math.max(measuredHeight - rect.height, 0) : 0;
    const minY = bounds.y + (opensUpward ? sectionHeight : 0);
    const maxY = bounds.y + bounds.height - rect.height - (opensUpward ? 0 : sectionHeight);
    const { x, y: requestedY } = draggedPosition ?? rect;
    const y = clampNumber(requestedY, minY, Math.max(minY, maxY));
    const top = opensUpward ? y - sectionHeight : y;

    function moveToOtherEnd(): void {
        pinToolbar({ x, y: opensUpward ? bounds.y : bounds.y + bounds.height - rect.height });
    }

    const listener: GestureListener = {
        onDragStart: () => true,
        onDragMove(origin, position) {
            const movedPosition = { x: rect.x + position.x - origin.x, y: rect.y + position.y - origin.y };
            releasePosition.current = clampPosition(movedPosition, rect, bounds);
            setDraggedPosition(releasePosition.current);
        },
        onDragEnd() {
            pinToolbar(releasePosition.current);
            setDraggedPosition(null);
        },
        onDragCancel: () => setDraggedPosition(null),
        onTap(point) {
            if (containsPoint({ ...GRIP_SIZE, x: x + (rect.width - GRIP_SIZE.width) / 2, y: top }, point)) {
                moveToOtherEnd();
            }
        },
    };

    function recordHeight({ nativeEvent }: LayoutChangeEvent): void {
        setMeasuredHeight(nativeEvent.layout.height);
        if (!hasSection) {
            setHeight(nativeEvent.layout.height);
        }
    }

    function renderRevealedArea(area: Rect): ReactNode {
        const { x: areaX, y: areaY, width, height } = scaleRect(area, region);
        const areaBounds = { left: region.x + areaX - x, top: region.y + areaY - top, width, height };
        const colors = { backgroundColor: applyOpacity(palette.accent, TINT_OPACITY), borderColor: palette.accent };
        return (
            <View style={styles.clip}>
                <View style={[styles.revealedArea, areaBounds, colors]} />
            </View>
        );
    }

    return (
        <View
            role="toolbar"
            aria-label="Editor tools"
            testID="editor-toolbar"
            onLayout={recordHeight}
            style={[
                styles.frame,
                { backgroundColor: palette.card, borderColor: palette.strongBorder, left: x, width: rect.width },
                opensUpward ? { bottom: windowHeight - y - rect.height } : { top: y },
                isHidden && styles.hidden,
            ]}>
            <View
                accessible
                role="button"
                aria-label={opensUpward ? 'Move toolbar to the top' : 'Move toolbar to the bottom'}
                accessibilityActions={[{ name: 'activate' }]}
                onAccessibilityAction={moveToOtherEnd}
                style={styles.grip}>
                <View style={[styles.gripBar, { backgroundColor: palette.strongBorder }]} />
            </View>
            <TrackedSurface usesWindowCoordinates listener={listener} testID="toolbar-surface" />
            {children}
            {revealedArea && renderRevealedArea(revealedArea)}
        </View>
    );
}

const styles = StyleSheet.create({
    frame: {
        borderRadius: RADII.panel,
        borderWidth: 1,
        boxShadow: FLOATING_SHADOW,
        paddingHorizontal: SPACE.sm,
        position: 'absolute',
    },
    // Unlike `display: 'none'`, this keeps the layout, and with it the measured height.
    hidden: { opacity: 0, pointerEvents: 'none', transform: [{ scale: 0 }] },
    clip: { ...StyleSheet.absoluteFill, borderRadius: RADII.panel, overflow: 'hidden', pointerEvents: 'none' },
    revealedArea: { borderWidth: 1, margin: -1, opacity: 0.55, position: 'absolute' },
    grip: { ...GRIP_SIZE, alignItems: 'center', alignSelf: 'center', justifyContent: 'center' },
    gripBar: { borderRadius: 2, height: 4, width: 36 },
});
