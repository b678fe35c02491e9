import BellOff from 'lucide-react-native/icons/bell-off';
import type { ReactNode } from 'react';
import { NoticeCard } from '../../components/NoticeCard';
import { useBlockingStatus, usePermission, useSetting } from '../../hooks/useStoreState';

/**
 * Belongs below the master switch: it appears when blocking starts, and must not move the switch from under a finger.
 */
export function NotificationNotice({ onAllow }: { onAllow: () => Promise<void> }): ReactNode {
    const { state } = useBlockingStatus();
    const hasPermission = usePermission('notifications');
    const isNotificationEnabled = useSetting('notificationEnabled');
    if (state === 'off' || hasPermission || !isNotificationEnabled) {
        return null;
    }
    return (
        <NoticeCard
            icon={BellOff}
            title="Notifications are off"
            message="Allow them to pause and resume from any app."
            action={{ label: 'Allow', onPress: onAllow }}
        />
    );
}
