import ChevronDown from 'lucide-react-native/icons/chevron-down';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import Circle from 'lucide-react-native/icons/circle';
import PanelTop from 'lucide-react-native/icons/panel-top';
import { type ReactElement, useEffect, useEffectEvent, useMemo, useState } from 'react';
import { SafeAreaFrameContext, SafeAreaInsetsContext } from 'react-native-safe-area-context';
import App from '../../App';
import { getSafeAreaMetrics } from '../fake/deviceState';
import { dispatchBack } from './backButton';
import { fake, setForeground, useDevice } from './device';
import { OtherApp } from './OtherApp';
import { OverlayWindows } from './OverlayWindows';
import { Shade } from './Shade';
import { SystemSettings } from './SystemSettings';

/** One element for every render, so that a change of a stand-in does not re-render the app. */
const APP_ELEMENT = <App overlayControl={fake} />;

export function Phone(): ReactElement {
    const { foreground, isAppRunning } = useDevice();
    const [isShadeOpen, setIsShadeOpen] = useState(false);
    const { displayGeometry } = fake.getSnapshot();
    const { frame, insets } = useMemo(() => getSafeAreaMetrics(displayGeometry), [displayGeometry]);
    const isAppInFront = foreground === 'app';
    const isSystemPageInFront = !isAppInFront && foreground !== 'otherApp';

    function pressBack(): void {
        if (isShadeOpen) {
            setIsShadeOpen(false);
        } else if (!isAppInFront) {
            setForeground('app');
        } else if (!dispatchBack()) {
            setForeground('otherApp');
        }
    }

    function switchApp(): void {
        setIsShadeOpen(false);
        setForeground(isAppInFront ? 'otherApp' : 'app');
    }

    const handleKeyDown = useEffectEvent((event: KeyboardEvent) => event.key === 'Escape' && pressBack());
    useEffect(() => {
        // The capture phase, because react-native-web's TextInput stops the propagation of key events.
        window.addEventListener('keydown', handleKeyDown, true);
        return () => window.removeEventListener('keydown', handleKeyDown, true);
    }, []);

    const toggleShade = (): void => setIsShadeOpen(!isShadeOpen);
    return (
        <>
            <div id="app" inert={!isAppInFront || isShadeOpen} data-foreground={isAppInFront}>
                <SafeAreaFrameContext value={frame}>
                    <SafeAreaInsetsContext value={insets}>{isAppRunning && APP_ELEMENT}</SafeAreaInsetsContext>
                </SafeAreaFrameContext>
            </div>
            {foreground === 'otherApp' && <OtherApp />}
            {isSystemPageInFront ? <SystemSettings page={foreground} /> : <OverlayWindows />}
            {isShadeOpen && <Shade onClose={toggleShade} />}
            <div className="status-bar system-bar" style={{ height: insets.top }} aria-hidden>
                9:41
            </div>
            <button className="controls-button" aria-expanded={isShadeOpen} onClick={toggleShade}>
                <span>
                    Preview controls <ChevronDown size={14} />
                </span>
            </button>
            {/* Blocking is suspended while the editor is in front, and its hatched bar must stay visible. */}
            {!fake.isSuspended && <div className="navigation-scrim" style={{ height: insets.bottom }} />}
            <nav className="navigation-bar system-bar" style={{ height: insets.bottom }} aria-label="System navigation">
                <button onClick={pressBack}>
                    <ChevronLeft size={16} /> System back
                </button>
                <button onClick={switchApp}>
                    <Circle size={13} /> {isAppInFront ? 'Other app' : 'Open Stillglass'}
                </button>
                <button onClick={toggleShade}>
                    <PanelTop size={14} /> Shade
                </button>
            </nav>
        </>
    );
}
