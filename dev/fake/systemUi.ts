import { getEnabledAreas } from '../../src/domain/blockArea';
import { getUsableRect } from '../../src/domain/displayGeometry';
import { formatQuantity } from '../../src/domain/formatting';
import {
    createRectFromEdges,
    EPSILON,
    getIntersectionArea,
    type Rect,
    scaleRect,
    translateRect,
} from '../../src/domain/geometry';
import { isSamePanel } from '../../src/domain/reprojection';
import type { Appearance } from '../../src/domain/settings';
import type { DeviceState } from './deviceState';

export interface AreaWindow {
    areaId: string;
    /** In dp from the top left corner of the portrait display, rounded outward to whole pixels. */
    bounds: Rect;
    appearance: Appearance;
    tintOpacity: number;
}

export interface FloatingButton {
    icon: 'pause' | 'play';
    /** In dp from the display's top left corner. */
    bounds: Rect;
}

export type TileState = 'Active' | 'Paused' | 'Off' | 'Unavailable';
export type NotificationAction = 'Pause' | 'Resume' | 'Open' | 'Turn off';

export interface StatusNotification {
    title: string;
    text?: string;
    actions: NotificationAction[];
}

const STATE_LABELS = { off: 'Off', paused: 'Paused', active: 'Active' } as const;
/** The texts in this file follow android/app/src/main/res/values/strings.xml. */
const ALERTS = {
    permissionLost: {
        title: 'Permission needed',
        text: 'Blocking is off. Allow Stillglass to display over other apps, then turn it on again.',
    },
    crashed: { title: 'Blocking stopped unexpectedly', text: 'Open Stillglass to turn it back on.' },
    startRefused: {
        title: 'Blocking couldn’t start',
        text: 'Android didn’t let it start in the background. Tap to resume.',
    },
};
const BUTTON_SIZE_DP = 48;
const BUTTON_CLEARANCE_DP = 24;

/** Returns one window per enabled area, whatever the blocking state, or none on a panel of another aspect ratio. */
export function projectAreas({ mirror, displayGeometry: currentGeometry }: DeviceState): AreaWindow[] {
    if (mirror === null || !isSamePanel(mirror.displayGeometry, currentGeometry)) {
        return [];
    }
    const { appearance, tintOpacity, displayGeometry } = mirror;
    const { density } = displayGeometry;
    const usableRect = getUsableRect(displayGeometry);
    const roundDown = (lengthDp: number): number => Math.floor(lengthDp * density + EPSILON) / density;
    const roundUp = (lengthDp: number): number => Math.ceil(lengthDp * density - EPSILON) / density;
    return getEnabledAreas(mirror.areas).map(area => {
        const { x: left, y: top, width, height } = translateRect(scaleRect(area, usableRect), usableRect);
        const bounds = createRectFromEdges(
            roundDown(left),
            roundDown(top),
            roundUp(left + width),
            roundUp(top + height),
        );
        return { areaId: area.id, bounds, appearance, tintOpacity };
    });
}

/** Places the button on a side edge, as near to its saved position as the areas allow. */
export function placeFloatingButton(state: DeviceState): Rect {
    const usableRect = getUsableRect(state.displayGeometry);
    const { floatingX, floatingY } = state.status;
    const areaWindows = projectAreas(state);
    const getBounds = (x: number, y: number, margin: number): Rect => ({
        x: usableRect.x + x * (usableRect.width - BUTTON_SIZE_DP) - margin,
        y: usableRect.y + y * (usableRect.height - BUTTON_SIZE_DP) - margin,
        width: BUTTON_SIZE_DP + 2 * margin,
        height: BUTTON_SIZE_DP + 2 * margin,
    });
    const rows = [floatingY, ...Array.from({ length: 51 }, (_, index) => index / 50)].sort(
        (first, second) => Math.abs(first - floatingY) - Math.abs(second - floatingY),
    );
    const clearPosition = [floatingX, 1 - floatingX, 0.5]
        .flatMap(x => rows.map(y => ({ x, y })))
        .find(({ x, y }) =>
            areaWindows.every(({ bounds }) => getIntersectionArea(bounds, getBounds(x, y, BUTTON_CLEARANCE_DP)) === 0),
        );
    return getBounds(clearPosition?.x ?? floatingX, clearPosition?.y ?? floatingY, 0);
}

export function deriveTileState({ permissions, status }: DeviceState): TileState {
    return permissions.overlay ? STATE_LABELS[status.state] : 'Unavailable';
}

function getStatusText(deviceState: DeviceState): string {
    const { state, resumeAtMs } = deviceState.status;
    if (state === 'paused') {
        return resumeAtMs === null ? 'The whole screen accepts touches.' : 'Blocking resumes when the timer ends.';
    }
    const areaCount = projectAreas(deviceState).length;
    return areaCount === 0
        ? 'Nothing is blocked here. Your areas are on another screen.'
        : `${formatQuantity(areaCount, 'area is', 'areas are')} blocked.`;
}

export function deriveNotification(deviceState: DeviceState): StatusNotification | null {
    const { permissions, settings, status } = deviceState;
    const { state, offReason } = status;
    if (!permissions.notifications) {
        return null;
    }
    if (state === 'off') {
        return offReason === null || offReason === 'restarted' ? null : { ...ALERTS[offReason], actions: ['Open'] };
    }
    const actions: NotificationAction[] = [state === 'active' ? 'Pause' : 'Resume', 'Open', 'Turn off'];
    const title = state === 'active' ? 'Blocking is on' : 'Paused';
    return settings.notificationEnabled ? { title, text: getStatusText(deviceState), actions } : { title, actions: [] };
}
