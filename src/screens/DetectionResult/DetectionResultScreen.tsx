import RotateCcw from 'lucide-react-native/icons/rotate-ccw';
import type { ReactNode } from 'react';
import { ActionButton } from '../../components/ActionButton';
import { FailureCard } from '../../components/FailureCard';
import { LoadingCard } from '../../components/LoadingCard';
import { Page } from '../../components/Page';
import type { ScreenProps } from '../../constants/routes';
import type { DetectionRun } from '../../domain/detection/detectionRun';
import { describeRun } from '../../domain/detection/runLabels';
import { useRunResult } from '../../hooks/useRunResult';
import { useRuns } from '../../hooks/useStoreState';
import { EmptyResult } from './EmptyResult';
import { ResultAdvice } from './ResultAdvice';
import { ResultNotices } from './ResultNotices';
import { TouchResult } from './TouchResult';

function getTitle(run: DetectionRun): string {
    if (run.status === 'cancelled') {
        return 'Run cancelled';
    }
    return run.touchCount > 0 ? 'Ghost touches found' : 'Run finished';
}

export function DetectionResultScreen({ navigation, route }: ScreenProps<'DetectionResult'>): ReactNode {
    const run = useRuns().find(({ id }) => id === route.params.runId);
    const { result, hasFailed, reloadResult } = useRunResult(run);
    const newRunButton = <ActionButton label="Start a new run" onPress={() => navigation.popTo('DetectionSetup')} />;

    function renderContent(): ReactNode {
        if (run === undefined) {
            return (
                <FailureCard title="This run was removed" message="Newer runs have replaced it.">
                    {newRunButton}
                </FailureCard>
            );
        }
        if (result === undefined) {
            return hasFailed ? (
                <FailureCard title="Couldn’t open this run" message="Your areas are not affected.">
                    <ActionButton icon={RotateCcw} label="Try again" onPress={reloadResult} />
                </FailureCard>
            ) : (
                <LoadingCard label="Loading the run" />
            );
        }
        if (run.touchCount === 0) {
            return (
                <>
                    <ResultAdvice run={run} />
                    <EmptyResult run={run} />
                </>
            );
        }
        return result.samples.length > 0 ? (
            <TouchResult run={run} result={result} />
        ) : (
            <FailureCard
                title="This run’s touches couldn’t be read"
                message="The saved recording is damaged. Your areas are not affected.">
                {newRunButton}
            </FailureCard>
        );
    }

    return (
        <Page
            title={run ? getTitle(run) : 'Earlier run'}
            subtitle={run && describeRun(run, new Date())}
            onBack={navigation.goBack}>
            {run && result && <ResultNotices run={run} result={result} />}
            {renderContent()}
        </Page>
    );
}
