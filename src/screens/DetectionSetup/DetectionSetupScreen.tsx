import Play from 'lucide-react-native/icons/play';
import ShieldAlert from 'lucide-react-native/icons/shield-alert';
import TabletSmartphone from 'lucide-react-native/icons/tablet-smartphone';
import { type ReactNode, useRef } from 'react';
import { ActionButton } from '../../components/ActionButton';
import { Card } from '../../components/Card';
import { NoticeCard } from '../../components/NoticeCard';
import { NumberedSteps } from '../../components/NumberedSteps';
import { Page } from '../../components/Page';
import { Section } from '../../components/Section';
import { SegmentedControl } from '../../components/SegmentedControl';
import { useCompactLayout } from '../../components/useCompactLayout';
import type { ScreenProps } from '../../constants/routes';
import { CAPTURE_DURATIONS_SEC } from '../../domain/detection/detectionRun';
import { formatCaptureDuration } from '../../domain/detection/runLabels';
import type { Point } from '../../domain/geometry';
import { usePermissionRequest } from '../../hooks/usePermissionRequest';
import { useIsOtherPanel, usePermission } from '../../hooks/useStoreState';
import { EarlierRuns } from './EarlierRuns';
import { PhoneIllustration } from './PhoneIllustration';

const DEFAULT_DURATION_SEC = 300;
const DURATION_SEGMENTS = CAPTURE_DURATIONS_SEC.map(value => ({ value, label: formatCaptureDuration(value) }));
const INSTRUCTIONS = [
    'Plug in if it happens while charging.',
    'Place the phone flat and don’t touch it.',
    'The screen dims and records touches.',
    'To stop, hold two fingers for 3 seconds.',
];

export function DetectionSetupScreen({ navigation, route }: ScreenProps<'DetectionSetup'>): ReactNode {
    const durationSec = route.params?.durationSec ?? DEFAULT_DURATION_SEC;
    const hasPermission = usePermission('overlay');
    const isOtherPanel = useIsOtherPanel();
    const isCompact = useCompactLayout();
    const { requestPermission, guidanceDialog } = usePermissionRequest();
    const startTapPosition = useRef<Point>(undefined);

    return (
        <Page title="Find ghost touches" subtitle="See where the screen taps by itself" onBack={navigation.goBack}>
            {!hasPermission && (
                <NoticeCard
                    icon={ShieldAlert}
                    title="Permission needed"
                    message="Allow display over other apps to start a run."
                    action={{ label: 'Grant', onPress: () => requestPermission('overlay') }}
                />
            )}
            {isOtherPanel && (
                <NoticeCard
                    icon={TabletSmartphone}
                    title="Your areas are on the other screen"
                    message="Switch to that screen to start a run. To check this one instead, delete those areas first."
                />
            )}
            <Card>
                {!isCompact && <PhoneIllustration />}
                <NumberedSteps steps={INSTRUCTIONS} />
            </Card>
            <Section title="Duration">
                <SegmentedControl
                    label="Duration"
                    segments={DURATION_SEGMENTS}
                    selectedValue={durationSec}
                    onSelect={value => navigation.setParams({ durationSec: value })}
                />
            </Section>
            <ActionButton
                icon={Play}
                label="Start"
                isDisabled={!hasPermission || isOtherPanel}
                onPressIn={position => (startTapPosition.current = position)}
                onPress={() =>
                    navigation.navigate('Capture', { durationSec, startTapPosition: startTapPosition.current })
                }
            />
            <EarlierRuns onOpenRun={runId => navigation.navigate('DetectionResult', { runId })} />
            {guidanceDialog}
        </Page>
    );
}
