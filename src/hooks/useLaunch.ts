import { useCallback, useEffect, useState } from 'react';
import { type AppServices, loadServices } from '../context/loadServices';
import type { OverlayControl } from '../native/OverlayControl';

export type LaunchState =
    { status: 'loading' } | { status: 'failed'; error: unknown } | { status: 'ready'; services: AppServices };

export function useLaunch(overlayControl: OverlayControl): { launchState: LaunchState; relaunchApp: () => void } {
    const [launchState, setLaunchState] = useState<LaunchState>({ status: 'loading' });
    const relaunchApp = useCallback(() => setLaunchState({ status: 'loading' }), []);

    useEffect(() => {
        if (launchState.status === 'loading') {
            loadServices(overlayControl, relaunchApp).then(
                services => setLaunchState({ status: 'ready', services }),
                error => setLaunchState({ status: 'failed', error }),
            );
        }
    }, [launchState.status, overlayControl, relaunchApp]);

    return { launchState, relaunchApp };
}
