import SettingsIcon from 'lucide-react-native/icons/settings';
import type { ReactNode } from 'react';
import { HeaderButton } from '../../components/HeaderButton';
import { Page } from '../../components/Page';
import type { ScreenProps } from '../../constants/routes';
import { usePermissionRequest } from '../../hooks/usePermissionRequest';
import { useAreas } from '../../hooks/useStoreState';
import { AreaOverview } from './AreaOverview';
import { BlockingCard } from './BlockingCard';
import { BlockingNotices } from './BlockingNotices';
import { DataNotices } from './DataNotices';
import { NavigationRows } from './NavigationRows';
import { NoAreasCard } from './NoAreasCard';

export function HomeScreen({ navigation }: ScreenProps<'Home'>): ReactNode {
    const hasAreas = useAreas().length > 0;
    const { requestPermission, guidanceDialog } = usePermissionRequest();
    return (
        <Page
            title="Stillglass"
            subtitle="Block ghost touches"
            headerAction={
                <HeaderButton
                    isFramed
                    icon={SettingsIcon}
                    label="Open settings"
                    onPress={() => navigation.navigate('Settings')}
                />
            }>
            <BlockingNotices onRequestPermission={requestPermission} />
            <DataNotices />
            <BlockingCard onGrant={() => requestPermission('overlay')} />
            {hasAreas ? <AreaOverview /> : <NoAreasCard />}
            <NavigationRows hasAreas={hasAreas} />
            {guidanceDialog}
        </Page>
    );
}
