import { useCallback, useEffect } from 'react';
import { Dimensions } from 'react-native';
import { useServices } from '../context/ServicesContext';
import { useErrorReporter } from './useErrorReporter';
import { useForegroundEffect } from './useForegroundEffect';
import { useBlockingStatus } from './useStoreState';

/** Keeps the stores equal to the native side while the app runs. Mount it once. */
export function useNativeSync(): void {
    const { blockingStore, configurationStore, noticeStore } = useServices();
    const reportError = useErrorReporter();
    const { state, floatingX, floatingY } = useBlockingStatus();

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
        };
    }, [blockingStore, configurationStore, noticeStore, refreshStores]);

    useForegroundEffect(refreshStores);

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
