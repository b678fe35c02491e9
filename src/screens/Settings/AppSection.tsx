import { useNavigation } from '@react-navigation/native';
import Info from 'lucide-react-native/icons/info';
import LifeBuoy from 'lucide-react-native/icons/life-buoy';
import SunMoon from 'lucide-react-native/icons/sun-moon';
import Trash from 'lucide-react-native/icons/trash';
import { type ReactNode, useState } from 'react';
import { AppDialog } from '../../components/AppDialog';
import { Row } from '../../components/Row';
import { RowGroup } from '../../components/RowGroup';
import { Section } from '../../components/Section';
import type { AppNavigation } from '../../constants/routes';
import { useServices } from '../../context/ServicesContext';
import { useDeleteAllData } from '../../hooks/useDeleteAllData';
import { useSetting } from '../../hooks/useStoreState';
import { useUpdateSettings } from '../../hooks/useUpdateSettings';
import { ChoiceRow } from './ChoiceRow';

const THEME_CHOICES = [
    { value: 'system', label: 'System' },
    { value: 'light', label: 'Light' },
    { value: 'dark', label: 'Dark' },
] as const;

export function AppSection(): ReactNode {
    const navigation = useNavigation<AppNavigation>();
    const { deviceInfo } = useServices();
    const selectedTheme = useSetting('theme');
    const updateSettings = useUpdateSettings();
    const deleteAllData = useDeleteAllData();
    const [isConfirmingDeletion, setIsConfirmingDeletion] = useState(false);
    return (
        <Section title="App">
            <RowGroup>
                <ChoiceRow
                    icon={SunMoon}
                    title="Theme"
                    choices={THEME_CHOICES}
                    selectedValue={selectedTheme}
                    onSelect={theme => updateSettings({ theme })}
                />
                <Row
                    icon={LifeBuoy}
                    title="Help"
                    description="What blocking can and can’t do"
                    onPress={() => navigation.navigate('Help')}
                />
                <Row icon={Info} title="Version" description={`Stillglass ${deviceInfo.appVersion}`} />
                <Row
                    icon={Trash}
                    tone="danger"
                    title="Delete all data"
                    description="Areas, settings, runs and counts"
                    onPress={() => setIsConfirmingDeletion(true)}
                />
            </RowGroup>
            {isConfirmingDeletion && (
                <AppDialog
                    icon={Trash}
                    tone="danger"
                    title="Delete all data?"
                    message="Blocking stops, and your areas, settings, detection runs and counts are removed. This can’t be undone."
                    onDismiss={() => setIsConfirmingDeletion(false)}
                    confirmation={{ label: 'Delete', onPress: deleteAllData }}
                />
            )}
        </Section>
    );
}
