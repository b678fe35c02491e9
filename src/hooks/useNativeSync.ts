import { useCallback, useEffect, useRef } from 'react';
import { Dimensions } from 'react-native';
import { useServices } from '../context/ServicesContext';
import { useErrorReporter } from './useErrorReporter';
import { useForegroundEffect } from './useForegroundEffect';
import { useBlockingStatus } from './useStoreState';

/** On API 26 and 27, `Settings.canDrawOverlays` lags a grant by up to 3 s. */
const LAGGING_API_LEVELS = [26, 27];
const PERMISSION_RECHECK_DELAY_MS = 3500;

/** Keeps the stores equal to the native side while the app runs. Mount it once. */
export function useNativeSync(): void {
    const { blockingStore, configurationStore, noticeStore, deviceInfo } = useServices();
    const reportError = useErrorReporter();
    const { state, floatingX, floatingY } = useBlockingStatus();
    const recheckTimer = useRef<ReturnType<typeof setTimeout>>(undefined);

    const refreshStores = useCallback(() => {
        blockingStore.refreshSnapshot().catch(reportError);
        // The geometry cannot be read without an activity. The previous one stays until the return to the foreground.
        void Promise.allSettled([configurationStore.refreshGeometry()]);
    }, [blockingStore, configurationStore, reportError]);

    useEffect(() => {
        const stopObserving = blockingStore.observeNativeEvents();
        const dimensionsSubscription = Dimensions.addEventListener('change', refreshStores);
        // The refresh catches an event that was sent between the launch's read and this subscription.
        void configurationStore
            .resendConfiguration()
            .catch(() => noticeStore.addNotice('resendFailed'))
            .then(refreshStores);
        return () => {
            stopObserving();
            dimensionsSubscription.remove();
            clearTimeout(recheckTimer.current);
        };
    }, [blockingStore, configurationStore, noticeStore, refreshStores]);

    useForegroundEffect(() => {
        refreshStores();
        if (LAGGING_API_LEVELS.includes(deviceInfo.apiLevel)) {
            clearTimeout(recheckTimer.current);
            recheckTimer.current = setTimeout(refreshStores, PERMISSION_RECHECK_DELAY_MS);
        }
    });

    useEffect(() => {
        const cached = configurationStore.getState().settings;
        if (cached.blockingState !== state || cached.floatingX !== floatingX || cached.floatingY !== floatingY) {
            // Nothing depends on the cache, and an error here would read as if the change of state had failed.
            void Promise.allSettled([
                configurationStore.updateSettings({ blockingState: state, floatingX, floatingY }),
            ]);
        }
    }, [configurationStore, state, floatingX, floatingY]);
}
