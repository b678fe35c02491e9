import { useIsFocused } from '@react-navigation/native';
import SettingsIcon from 'lucide-react-native/icons/settings';
import { type ReactNode, useState } from 'react';
import { HeaderButton } from '../../components/HeaderButton';
import { Page } from '../../components/Page';
import { TapShield } from '../../components/TapShield';
import type { ScreenProps } from '../../constants/routes';
import { usePermissionRequest } from '../../hooks/usePermissionRequest';
import { useAreas } from '../../hooks/useStoreState';
import { AreaOverview } from './AreaOverview';
import { BlockingCard } from './BlockingCard';
import { BlockingNotices, NotificationNotice } from './BlockingNotices';
import { DataNotices } from './DataNotices';
import { NavigationRows } from './NavigationRows';
import { NoAreasCard } from './NoAreasCard';

/** The second tap of a double tap on the editor's Save would land on Home's switches. */
function ReturnShield(): ReactNode {
    const isFocused = useIsFocused();
    const [wasCovered, setWasCovered] = useState(false);
    if (!isFocused && !wasCovered) {
        setWasCovered(true);
    }
    return isFocused && wasCovered && <TapShield />;
}

export function HomeScreen({ navigation }: ScreenProps<'Home'>): ReactNode {
    const hasAreas = useAreas().length > 0;
    const { requestPermission, guidanceDialog } = usePermissionRequest();
    // The key scrolls back to the top after the first Save, where the user must still choose Active.
    return (
        <Page
            key={String(hasAreas)}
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
            <NotificationNotice onRequestPermission={requestPermission} />
            {hasAreas ? <AreaOverview /> : <NoAreasCard />}
            <NavigationRows hasAreas={hasAreas} />
            {guidanceDialog}
            <ReturnShield />
        </Page>
    );
}
