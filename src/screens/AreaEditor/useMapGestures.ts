import { useRef, useState } from 'react';
import { useToast } from '../../components/Toast';
import { hasMinimumSize } from '../../domain/areaLimits';
import { BurstDetector } from '../../domain/editing/BurstDetector';
import { getSelectedArea } from '../../domain/editing/draft';
import type { DraftArea } from '../../domain/editing/draftAreas';
import { computeDragRect, countTouchedEdges } from '../../domain/editing/dragGeometry';
import { findAreaAt, findDragTarget } from '../../domain/editing/handles';
import type { GestureListener } from '../../domain/editing/PointerTracker';
import { getDistance, type Point } from '../../domain/geometry';
import { useHaptics } from '../../theme/haptics';
import type { EditorStore } from './EditorStore';
import { useAreaActions } from './useAreaActions';
import type { MapLayout } from './useMapLayout';

const TOO_SMALL_MESSAGE = 'That’s too small to block. Drag out a larger area, or use Add.';
/** No long press is accepted this close to where a pointer was stuck. */
const STUCK_RADIUS_DP = 24;

/** Returns what gestures on the map do. Their points are in window coordinates. */
export function useMapGestures(store: EditorStore, { region, scale, usableSize }: MapLayout): GestureListener {
    const showToast = useToast();
    const performHaptic = useHaptics();
    const { addArea, checkAreaCount } = useAreaActions(store);
    const [tapBurstDetector] = useState(() => new BurstDetector());
    const [longPressBurstDetector] = useState(() => new BurstDetector());
    // Only a tap on the selected area is redundant, so a user who alternates between areas is never taken for a fault.
    const [retappedAreaIds] = useState(() => new Set<string>());
    const stuckPoints = useRef<Point[]>([]);

    const convertToRegion = ({ x, y }: Point): Point => ({ x: x - region.x, y: y - region.y });
    const convertToDisplayDp = ({ x, y }: Point): Point => ({ x: (x - region.x) / scale, y: (y - region.y) / scale });
    const findArea = (point: Point): DraftArea | undefined =>
        findAreaAt(convertToRegion(point), store.getState().draft.areas, region);

    /** `areaId` is undefined for empty space. */
    function isGhostTap(areaId: string | undefined): boolean {
        if (areaId !== undefined && areaId === store.getState().draft.selectedAreaId) {
            retappedAreaIds.add(areaId);
        }
        return tapBurstDetector.recordTap(areaId, Date.now()) && (areaId === undefined || retappedAreaIds.has(areaId));
    }

    return {
        onDragStart(origin) {
            const { draft } = store.getState();
            const target = findDragTarget(convertToRegion(origin), draft.areas, getSelectedArea(draft), region);
            if (target === null || (target.type === 'draw' && !checkAreaCount())) {
                return false;
            }
            store.startDrag(target);
            return true;
        },
        onDragMove(origin, position) {
            const { drag, dragRect } = store.getState();
            if (drag === null) {
                return;
            }
            const rect = computeDragRect(
                drag.target,
                convertToDisplayDp(origin),
                convertToDisplayDp(position),
                usableSize,
            );
            if (dragRect !== null && countTouchedEdges(rect) > countTouchedEdges(dragRect)) {
                performHaptic('snap');
            }
            store.setDragRect(rect);
        },
        onDragEnd() {
            const { drag, dragRect } = store.getState();
            if (drag === null || dragRect === null) {
                return;
            }
            if (drag.target.type !== 'draw') {
                store.applyEdit({ type: 'setRect', areaId: drag.target.area.id, rect: dragRect });
            } else if (hasMinimumSize(dragRect, usableSize)) {
                addArea(dragRect);
            } else {
                store.cancelDrag();
                showToast(TOO_SMALL_MESSAGE, 'refusal');
            }
        },
        onDragCancel: () => store.cancelDrag(),
        onDragStallChange: isStalled => store.setDragStalled(isStalled),
        onTap(point) {
            const area = findArea(point);
            if (isGhostTap(area?.id) || store.getState().drag !== null) {
                return;
            }
            store.setMenu(null);
            if (area !== undefined) {
                store.selectArea(area.id);
            }
        },
        onLongPressStart(point) {
            const area = findArea(point);
            const isNearStuckPoint = stuckPoints.current.some(
                stuckPoint => getDistance(stuckPoint, point) <= STUCK_RADIUS_DP,
            );
            if (area === undefined || isNearStuckPoint || longPressBurstDetector.recordTap(area.id, Date.now())) {
                return false;
            }
            store.setMenu({ areaId: area.id, anchor: point });
            performHaptic('toggle');
            return true;
        },
        onLongPressEnd(point, isStuck) {
            const { menu } = store.getState();
            if (isStuck) {
                stuckPoints.current.push(point);
            }
            // The anchor is the press's own origin object, so a menu that another press opened is left alone.
            if (menu?.anchor !== point) {
                return;
            }
            if (isStuck) {
                store.setMenu(null);
            } else {
                store.selectArea(menu.areaId);
            }
        },
    };
}
