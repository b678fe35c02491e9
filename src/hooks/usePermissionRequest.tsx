import Layers from 'lucide-react-native/icons/layers';
import { type ReactNode, useState } from 'react';
import { ActionButton } from '../components/ActionButton';
import { AppDialog } from '../components/AppDialog';
import { NumberedSteps } from '../components/NumberedSteps';
import { getPermissionGuidance } from '../constants/permissionGuidance';
import { useServices } from '../context/ServicesContext';
import type { PermissionKind } from '../domain/blockingStatus';
import { useErrorReporter } from './useErrorReporter';
import { useForegroundEffect } from './useForegroundEffect';
import { usePermission } from './useStoreState';

interface PermissionRequest {
    /** Opens the system page for `kind`. */
    requestPermission: (kind: PermissionKind) => Promise<void>;
    /** Render this once. It explains the steps when the user returns without the overlay permission. */
    guidanceDialog: ReactNode;
}

export function usePermissionRequest(): PermissionRequest {
    const { overlayControl, blockingStore, deviceInfo } = useServices();
    const hasOverlayPermission = usePermission('overlay');
    const reportError = useErrorReporter();
    const [phase, setPhase] = useState<'idle' | 'inSystemSettings' | 'returned'>('idle');

    useForegroundEffect(() => {
        if (phase === 'inSystemSettings') {
            blockingStore
                .refreshSnapshot()
                .then(() => setPhase(blockingStore.getState().permissions.overlay ? 'idle' : 'returned'), reportError);
        }
    });

    async function requestPermission(kind: PermissionKind): Promise<void> {
        setPhase(kind === 'overlay' ? 'inSystemSettings' : 'idle');
        try {
            await overlayControl.openPermissionSettings(kind);
        } catch (error) {
            setPhase('idle');
            reportError(error);
        }
    }

    const { message, steps, offersAppInfo } = getPermissionGuidance(deviceInfo);
    const guidanceDialog = phase === 'returned' && !hasOverlayPermission && (
        <AppDialog
            icon={Layers}
            title="Not allowed yet"
            message={message}
            dismissLabel="Not now"
            onDismiss={() => setPhase('idle')}
            confirmation={{ label: 'Try again', onPress: () => requestPermission('overlay') }}>
            <NumberedSteps steps={steps} />
            {offersAppInfo && (
                <ActionButton
                    variant="secondary"
                    isSmall
                    label="Open App info"
                    onPress={() => overlayControl.openSystemSettings('appInfo').catch(reportError)}
                />
            )}
        </AppDialog>
    );

    return { requestPermission, guidanceDialog };
}
