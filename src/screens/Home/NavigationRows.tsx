import { useNavigation } from '@react-navigation/native';
import Lightbulb from 'lucide-react-native/icons/lightbulb';
import Pointer from 'lucide-react-native/icons/pointer';
import Radar from 'lucide-react-native/icons/radar';
import SettingsIcon from 'lucide-react-native/icons/settings';
import type { ReactNode } from 'react';
import { Row } from '../../components/Row';
import { RowGroup } from '../../components/RowGroup';
import type { AppNavigation } from '../../constants/routes';
import { formatRelativeDay } from '../../domain/calendar';
import type { DetectionRun } from '../../domain/detection/detectionRun';
import { formatTouchCount } from '../../domain/formatting';
import { useRuns } from '../../hooks/useStoreState';

function describeLatestRun(run: DetectionRun | undefined): string {
    return run === undefined
        ? 'Let the app find the faulty patch'
        : `Last run: ${formatTouchCount(run.touchCount)} · ${formatRelativeDay(new Date(run.startedAt), new Date())}`;
}

export function NavigationRows({ hasAreas }: { hasAreas: boolean }): ReactNode {
    const navigation = useNavigation<AppNavigation>();
    const [latestRun] = useRuns();
    return (
        <RowGroup>
            {hasAreas && (
                <Row
                    icon={Radar}
                    title="Find ghost touches"
                    description={describeLatestRun(latestRun)}
                    onPress={() => navigation.navigate('DetectionSetup')}
                />
            )}
            <Row
                icon={Pointer}
                title="Test blocking"
                description="See which touches get through"
                onPress={() => navigation.navigate('TestPad')}
            />
            <Row
                icon={Lightbulb}
                title="Tips"
                description="Rule out simple causes"
                onPress={() => navigation.navigate('Tips')}
            />
            <Row
                icon={SettingsIcon}
                title="Settings"
                description="Appearance, pausing and help"
                onPress={() => navigation.navigate('Settings')}
            />
        </RowGroup>
    );
}
