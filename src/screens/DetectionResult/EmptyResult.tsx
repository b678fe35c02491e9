import { useNavigation } from '@react-navigation/native';
import Lightbulb from 'lucide-react-native/icons/lightbulb';
import Radar from 'lucide-react-native/icons/radar';
import ThermometerSun from 'lucide-react-native/icons/thermometer-sun';
import type { ReactNode } from 'react';
import { ActionButton } from '../../components/ActionButton';
import { IconSquare } from '../../components/IconSquare';
import { MessageCard } from '../../components/MessageCard';
import { Row } from '../../components/Row';
import { RowGroup } from '../../components/RowGroup';
import type { AppNavigation } from '../../constants/routes';
import { CAPTURE_DURATIONS_SEC, type DetectionRun } from '../../domain/detection/detectionRun';

export function EmptyResult({ run }: { run: DetectionRun }): ReactNode {
    const navigation = useNavigation<AppNavigation>();
    const longerDurationSec =
        run.status === 'completed' ? CAPTURE_DURATIONS_SEC.find(duration => duration > run.durationSec) : undefined;
    return (
        <>
            <MessageCard
                illustration={<IconSquare icon={Radar} tone="accent" size={56} />}
                title="Nothing this time"
                message="No ghost touches found; try a longer run or check Tips.">
                <ActionButton
                    label={longerDurationSec === undefined ? 'Run again' : 'Try a longer run'}
                    onPress={() =>
                        navigation.popTo('DetectionSetup', { durationSec: longerDurationSec ?? run.durationSec })
                    }
                />
                <ActionButton
                    variant="secondary"
                    icon={Lightbulb}
                    label="Open Tips"
                    onPress={() => navigation.navigate('Tips')}
                />
            </MessageCard>
            <RowGroup>
                <Row
                    icon={ThermometerSun}
                    title="This doesn’t rule out a fault"
                    description="Some ghost touches appear only while the phone is in use, warm or charging."
                    onPress={() => navigation.navigate('Tips', { tipId: 'heat' })}
                />
            </RowGroup>
        </>
    );
}
