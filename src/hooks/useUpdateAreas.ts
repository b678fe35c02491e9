import { useCallback } from 'react';
import { useToast } from '../components/Toast';
import type { ConfigurationStore } from '../context/ConfigurationStore';
import { useServices } from '../context/ServicesContext';
import { getEnabledAreas } from '../domain/blockArea';

/** Returns `ConfigurationStore.updateAreas`, which also tells the user when the save turned blocking off. */
export function useUpdateAreas(): ConfigurationStore['updateAreas'] {
    const { blockingStore, configurationStore } = useServices();
    const showToast = useToast();
    return useCallback(
        async getNextAreas => {
            const previousState = blockingStore.getState().status.state;
            await configurationStore.updateAreas(getNextAreas);
            if (previousState !== 'off' && getEnabledAreas(configurationStore.getState().areas).length === 0) {
                showToast('No area is enabled, so blocking is now off.');
            }
        },
        [blockingStore, configurationStore, showToast],
    );
}
