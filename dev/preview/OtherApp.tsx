import { type ReactElement, useState } from 'react';
import type { Point } from '../../src/domain/geometry';
import { fake } from './device';

const VISIBLE_TAP_COUNT = 200;

function getBlockedTotal(): number {
    return fake.getSnapshot().blockedTouchCounts.reduce((total, { count }) => total + count, 0);
}

export function OtherApp(): ReactElement {
    const [taps, setTaps] = useState<Point[]>([]);
    const [initialBlockedTotal] = useState(getBlockedTotal);
    return (
        <section
            className="stand-in other-app"
            aria-label="Other app"
            onPointerDown={({ clientX, clientY }) => setTaps(previous => [...previous, { x: clientX, y: clientY }])}>
            <h2>Preview stand-in</h2>
            <h1>Another app</h1>
            <p>Tap anywhere. A tap that gets through leaves a dot; a tap in a blocked area does nothing.</p>
            <div className="counters">
                <p>
                    <output aria-label="Taps received">{taps.length}</output> Got through
                </p>
                <p>
                    <output aria-label="Taps blocked">{getBlockedTotal() - initialBlockedTotal}</output> Blocked
                </p>
            </div>
            {taps.slice(-VISIBLE_TAP_COUNT).map(({ x, y }, index) => (
                <i key={index} style={{ left: x, top: y }} />
            ))}
        </section>
    );
}
