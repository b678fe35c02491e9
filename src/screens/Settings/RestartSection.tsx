import BatteryCharging from 'lucide-react-native/icons/battery-charging';
import Power from 'lucide-react-native/icons/power';
import type { ReactNode } from 'react';
import { Row } from '../../components/Row';
import { RowGroup } from '../../components/RowGroup';
import { Section } from '../../components/Section';
import { SwitchRow } from '../../components/SwitchRow';
import { useServices } from '../../context/ServicesContext';
import { useErrorReporter } from '../../hooks/useErrorReporter';
import { useSetting } from '../../hooks/useStoreState';
import { useUpdateSettings } from '../../hooks/useUpdateSettings';

export function RestartSection(): ReactNode {
    const { overlayControl } = useServices();
    const startsOnBoot = useSetting('startOnBoot');
    const updateSettings = useUpdateSettings();
    const reportError = useErrorReporter();
    return (
        <Section title="Keep it running">
            <RowGroup>
                <SwitchRow
                    icon={Power}
                    title="Start after restart"
                    isChecked={startsOnBoot}
                    onChange={startOnBoot => updateSettings({ startOnBoot })}
                />
                <Row
                    icon={BatteryCharging}
                    title="Battery settings"
                    description="Stop your phone from closing the app"
                    onPress={() => overlayControl.openSystemSettings('battery').catch(reportError)}
                />
            </RowGroup>
        </Section>
    );
}
