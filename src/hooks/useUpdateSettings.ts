import { useServices } from '../context/ServicesContext';
import type { Settings } from '../domain/settings';
import { useErrorReporter } from './useErrorReporter';

/** Returns a function that saves `patch`; a rejected change reverts with a message. */
export function useUpdateSettings(): (patch: Partial<Settings>) => void {
    const { configurationStore } = useServices();
    const reportError = useErrorReporter();
    return patch => {
        configurationStore.updateSettings(patch).catch(reportError);
    };
}
