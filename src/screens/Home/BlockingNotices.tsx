import { useNavigation } from '@react-navigation/native';
import Power from 'lucide-react-native/icons/power';
import ShieldAlert from 'lucide-react-native/icons/shield-alert';
import TabletSmartphone from 'lucide-react-native/icons/tablet-smartphone';
import type { ReactNode } from 'react';
import { NoticeCard } from '../../components/NoticeCard';
import type { AppNavigation } from '../../constants/routes';
import { useServices } from '../../context/ServicesContext';
import type { OffReason } from '../../domain/blockingStatus';
import { useErrorReporter } from '../../hooks/useErrorReporter';
import { useBlockingStatus, useIsOtherPanel, usePermission } from '../../hooks/useStoreState';

const OFF_REASON_TEXTS: Record<Exclude<OffReason, 'permissionLost'>, { title: string; message: string }> = {
    crashed: { title: 'Blocking stopped', message: 'It ran into a problem twice, so it was turned off.' },
    startRefused: { title: 'Blocking couldn’t start', message: 'Android didn’t let it start in the background.' },
    restarted: { title: 'Off since the restart', message: '“Start after restart” was off in Settings.' },
};

/** Says why blocking is not working as the user expects, and offers the fix. Only the most severe reason is shown. */
export function BlockingNotices({ onGrant }: { onGrant: () => Promise<void> }): ReactNode {
    const navigation = useNavigation<AppNavigation>();
    const { blockingStore } = useServices();
    const { offReason } = useBlockingStatus();
    const hasOverlayPermission = usePermission('overlay');
    const isOtherPanel = useIsOtherPanel();
    const reportError = useErrorReporter();

    if (!hasOverlayPermission) {
        return (
            <NoticeCard
                icon={ShieldAlert}
                title="Permission needed"
                message={
                    offReason === 'permissionLost'
                        ? 'Blocking stopped because display over other apps was turned off.'
                        : 'Allow display over other apps to start blocking.'
                }
                action={{ label: 'Grant', onPress: onGrant }}
            />
        );
    }
    if (offReason !== null && offReason !== 'permissionLost') {
        return (
            <NoticeCard
                icon={Power}
                {...OFF_REASON_TEXTS[offReason]}
                action={{ label: 'Turn on', onPress: () => blockingStore.requestState('active').catch(reportError) }}
            />
        );
    }
    if (isOtherPanel) {
        return (
            <NoticeCard
                icon={TabletSmartphone}
                title="Your areas are on the other screen"
                message="Nothing is blocked on this one."
                action={{ label: 'Help', variant: 'secondary', onPress: () => navigation.navigate('Help') }}
            />
        );
    }
    return null;
}
