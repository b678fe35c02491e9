import ChartColumn from 'lucide-react-native/icons/chart-column';
import Pointer from 'lucide-react-native/icons/pointer';
import RotateCcw from 'lucide-react-native/icons/rotate-ccw';
import type { ReactNode } from 'react';
import { ActionButton } from '../../components/ActionButton';
import { AppText } from '../../components/AppText';
import { FailureCard } from '../../components/FailureCard';
import { IconSquare } from '../../components/IconSquare';
import { LoadingCard } from '../../components/LoadingCard';
import { MessageCard } from '../../components/MessageCard';
import { Page } from '../../components/Page';
import type { ScreenProps } from '../../constants/routes';
import { useWeekSummary } from '../../hooks/useWeekSummary';
import { AdviceSection } from './AdviceSection';
import { AreaShareSection } from './AreaShareSection';
import { WeekCard } from './WeekCard';

export function BlockedTouchesScreen({ navigation }: ScreenProps<'BlockedTouches'>): ReactNode {
    const { status, summary, reloadSummary } = useWeekSummary();
    return (
        <Page title="Blocked touches" subtitle="What your areas absorbed" onBack={navigation.goBack}>
            {status === 'loading' && <LoadingCard label="Loading the counts" />}
            {status === 'failed' && (
                <FailureCard title="Couldn’t read the counts" message="Blocking is not affected.">
                    <ActionButton icon={RotateCcw} label="Try again" onPress={reloadSummary} />
                </FailureCard>
            )}
            {status === 'ready' && summary.weekCount === 0 && (
                <MessageCard
                    illustration={<IconSquare icon={ChartColumn} tone="accent" size={56} />}
                    title="Nothing blocked this week"
                    message="While blocking is on, every touch that an area absorbs is counted here. Over a few days you’ll see whether the fault is growing.">
                    <ActionButton
                        variant="secondary"
                        icon={Pointer}
                        label="Test blocking"
                        onPress={() => navigation.navigate('TestPad')}
                    />
                </MessageCard>
            )}
            {summary.weekCount > 0 && (
                <>
                    <WeekCard summary={summary} />
                    <AreaShareSection summary={summary} />
                    <AdviceSection summary={summary} />
                </>
            )}
            <AppText variant="caption" color="secondaryText">
                Counts include your own taps inside an area. They never leave this phone.
            </AppText>
        </Page>
    );
}
