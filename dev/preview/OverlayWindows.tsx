import Pause from 'lucide-react-native/icons/pause';
import Play from 'lucide-react-native/icons/play';
import { type CSSProperties, type PointerEvent, type ReactElement, useRef, useState } from 'react';
import { getUsableRect } from '../../src/domain/displayGeometry';
import type { Point, Rect } from '../../src/domain/geometry';
import type { FloatingButton } from '../fake/systemUi';
import { fake } from './device';

const TOUCH_SLOP_DP = 8;

function getPositionStyle({ x, y, width, height }: Rect): CSSProperties {
    return { left: x, top: y, width, height };
}

function FloatingButtonWindow({ icon, bounds }: FloatingButton): ReactElement {
    const downPoint = useRef<Point | null>(null);
    const [dragBounds, setDragBounds] = useState<Rect | null>(null);

    function startDrag(event: PointerEvent): void {
        event.currentTarget.setPointerCapture(event.pointerId);
        downPoint.current = { x: event.clientX, y: event.clientY };
    }

    function continueDrag(event: PointerEvent): void {
        if (downPoint.current === null) {
            return;
        }
        const [deltaX, deltaY] = [event.clientX - downPoint.current.x, event.clientY - downPoint.current.y];
        if (dragBounds !== null || Math.hypot(deltaX, deltaY) > TOUCH_SLOP_DP) {
            setDragBounds({ ...bounds, x: bounds.x + deltaX, y: bounds.y + deltaY });
        }
    }

    function endDrag(): void {
        const usableRect = getUsableRect(fake.getSnapshot().displayGeometry);
        if (dragBounds !== null) {
            fake.moveFloatingButton({
                x: (dragBounds.x - usableRect.x) / (usableRect.width - bounds.width),
                y: (dragBounds.y - usableRect.y) / (usableRect.height - bounds.height),
            });
        } else if (downPoint.current !== null) {
            fake.tapFloatingButton();
        }
        downPoint.current = null;
        setDragBounds(null);
    }

    return (
        <button
            className="floating-button"
            aria-label={`Floating button: ${icon === 'pause' ? 'pause' : 'resume'} blocking`}
            data-icon={icon}
            style={getPositionStyle(dragBounds ?? bounds)}
            onPointerDown={startDrag}
            onPointerMove={continueDrag}
            onPointerUp={endDrag}
            // A `detail` of 0 is a keyboard activation, which has no pointer events.
            onClick={event => event.detail === 0 && fake.tapFloatingButton()}>
            {icon === 'pause' ? <Pause size={20} /> : <Play size={20} />}
        </button>
    );
}

/** The service's windows. They lie above whichever app is in front, Stillglass included. */
export function OverlayWindows(): ReactElement {
    const floatingButton = fake.getFloatingButton();
    return (
        <>
            {fake.getWindows().map(({ areaId, bounds, appearance, tintOpacity }) => (
                <div
                    key={areaId}
                    className="area-window"
                    data-testid="area-window"
                    data-appearance={appearance}
                    style={{
                        ...getPositionStyle(bounds),
                        background: `rgb(0 0 0 / ${appearance === 'tint' ? tintOpacity : 0})`,
                    }}
                    onPointerDown={({ clientX, clientY }) => fake.touchDisplay({ x: clientX, y: clientY })}
                />
            ))}
            {floatingButton && <FloatingButtonWindow {...floatingButton} />}
        </>
    );
}
