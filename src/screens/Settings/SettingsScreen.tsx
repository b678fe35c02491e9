import type { ReactNode } from 'react';
import { Page } from '../../components/Page';
import type { ScreenProps } from '../../constants/routes';
import { AppearanceSection } from './AppearanceSection';
import { AppSection } from './AppSection';
import { PauseSection } from './PauseSection';
import { RestartSection } from './RestartSection';

export function SettingsScreen({ navigation }: ScreenProps<'Settings'>): ReactNode {
    return (
        <Page title="Settings" onBack={navigation.goBack}>
            <AppearanceSection />
            <PauseSection />
            <RestartSection />
            <AppSection />
        </Page>
    );
}
