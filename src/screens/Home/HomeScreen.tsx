import { useIsFocused } from '@react-navigation/native';
import SettingsIcon from 'lucide-react-native/icons/settings';
import { type ReactNode, useState } from 'react';
import { DoubleTapGuard } from '../../components/DoubleTapGuard';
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
import { NotificationNotice } from './NotificationNotice';

/** The second tap of a double tap on the editor's Save would land on Home's switches. */
function RefocusTapGuard(): ReactNode {
    const isFocused = useIsFocused();
    const [hasLostFocus, setHasLostFocus] = useState(false);
    if (!isFocused && !hasLostFocus) {
        setHasLostFocus(true);
    }
    return isFocused && hasLostFocus && <DoubleTapGuard />;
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
            <BlockingNotices onGrant={() => requestPermission('overlay')} />
            <DataNotices />
            <BlockingCard onGrant={() => requestPermission('overlay')} />
            <NotificationNotice onAllow={() => requestPermission('notifications')} />
            {hasAreas ? <AreaOverview /> : <NoAreasCard />}
            <NavigationRows hasAreas={hasAreas} />
            {guidanceDialog}
            <RefocusTapGuard />
        </Page>
    );
}
