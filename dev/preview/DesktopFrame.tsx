import { type ReactElement, useSyncExternalStore } from 'react';

/** The phone with its bezel and a margin. */
const FRAME_HEIGHT = 912;

function subscribeToResize(listener: () => void): () => void {
    window.addEventListener('resize', listener);
    return () => window.removeEventListener('resize', listener);
}

/** The iframe gives the app the window dimensions of a phone. */
export function DesktopFrame(): ReactElement {
    const scale = useSyncExternalStore(subscribeToResize, () => Math.min(window.innerHeight / FRAME_HEIGHT, 1));
    return (
        <main className="desktop">
            <iframe title="Phone" src="./" style={{ scale }} onLoad={event => event.currentTarget.focus()} />
            <aside>
                <h1>Stillglass preview</h1>
                <p>
                    The real app on a simulated Android phone. Drag with the mouse to draw, and scroll with the wheel.
                </p>
                <dl>
                    <dt>Preview controls, at the top</dt>
                    <dd>The tile and notification, sample data, a reboot, and ghost touches for a detection run.</dd>
                    <dt>Other app, at the bottom</dt>
                    <dd>Leave Stillglass and see which taps get through.</dd>
                    <dt>Escape</dt>
                    <dd>The system Back button.</dd>
                    <dt>Reload</dt>
                    <dd>Restarts the app and keeps its data.</dd>
                    <dt>
                        <a href="?frameless">Use the whole window</a>
                    </dt>
                    <dd>Shows the app at tablet size.</dd>
                </dl>
            </aside>
        </main>
    );
}
