import Bell from 'lucide-react-native/icons/bell';
import BellOff from 'lucide-react-native/icons/bell-off';
import CirclePause from 'lucide-react-native/icons/circle-pause';
import TimerReset from 'lucide-react-native/icons/timer-reset';
import type { ReactNode } from 'react';
import { Row } from '../../components/Row';
import { RowGroup } from '../../components/RowGroup';
import { Section } from '../../components/Section';
import { SwitchRow } from '../../components/SwitchRow';
import { useServices } from '../../context/ServicesContext';
import { useErrorReporter } from '../../hooks/useErrorReporter';
import { usePermission, useSetting } from '../../hooks/useStoreState';
import { useUpdateSettings } from '../../hooks/useUpdateSettings';
import { ChoiceRow } from './ChoiceRow';
import { TileRow } from './TileRow';

const AUTO_RESUME_CHOICES = [
    { value: 0, label: 'Never' },
    { value: 15, label: 'After 15 seconds' },
    { value: 60, label: 'After 1 minute' },
    { value: 300, label: 'After 5 minutes' },
] as const;

export function PauseSection(): ReactNode {
    const { overlayControl } = useServices();
    const hasFloatingButton = useSetting('floatingButton');
    const isNotificationEnabled = useSetting('notificationEnabled');
    const selectedAutoResumeSec = useSetting('autoResumeSec');
    const hasNotificationPermission = usePermission('notifications');
    const updateSettings = useUpdateSettings();
    const reportError = useErrorReporter();
    return (
        <Section title="Pause and resume">
            <RowGroup>
                <SwitchRow
                    icon={CirclePause}
                    title="Floating button"
                    description="Tap to pause, drag to move"
                    isChecked={hasFloatingButton}
                    onChange={floatingButton => updateSettings({ floatingButton })}
                />
                <SwitchRow
                    icon={Bell}
                    title="Notification"
                    description={
                        isNotificationEnabled
                            ? 'Pause and Resume from the shade'
                            : 'Android still needs a minimal one, without buttons'
                    }
                    isChecked={isNotificationEnabled}
                    onChange={notificationEnabled => updateSettings({ notificationEnabled })}
                />
                {isNotificationEnabled && !hasNotificationPermission && (
                    <Row
                        icon={BellOff}
                        tone="warning"
                        title="Allow notifications"
                        description="Your phone is hiding them for Stillglass"
                        onPress={() => overlayControl.openPermissionSettings('notifications').catch(reportError)}
                    />
                )}
                {!isNotificationEnabled && hasNotificationPermission && (
                    <Row
                        icon={BellOff}
                        title="Hide it completely"
                        description="Opens your phone’s notification settings"
                        onPress={() => overlayControl.openSystemSettings('statusNotification').catch(reportError)}
                    />
                )}
                <TileRow />
                <ChoiceRow
                    icon={TimerReset}
                    title="Resume automatically"
                    message="Turn blocking back on after you pause it."
                    choices={AUTO_RESUME_CHOICES}
                    selectedValue={selectedAutoResumeSec}
                    onSelect={autoResumeSec => updateSettings({ autoResumeSec })}
                />
            </RowGroup>
        </Section>
    );
}
