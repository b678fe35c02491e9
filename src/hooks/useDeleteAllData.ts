import { useToast } from '../components/Toast';
import { useServices } from '../context/ServicesContext';
import { clearStorage } from '../storage/jsonStorage';

/** Returns a function that stops blocking, clears both stores and returns to Onboarding. */
export function useDeleteAllData(): () => Promise<void> {
    const { overlayControl, writeQueue, configurationStore, noticeStore, relaunchApp } = useServices();
    const showToast = useToast();
    return async () => {
        try {
            await writeQueue.enqueueFinalWrite(async () => {
                // The mirror goes first: a launch that finds only the mirror restores the areas from it.
                await overlayControl.clearData();
                await clearStorage();
            });
            relaunchApp();
        } catch {
            showToast('Couldn’t delete everything. Try again.', 'refusal');
            // The areas are still saved, but the mirror may be empty.
            await configurationStore.resendConfiguration().catch(() => noticeStore.addNotice('resendFailed'));
        }
    };
}
