import CircleSlash from 'lucide-react-native/icons/circle-slash';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactNode } from 'react';
import { NoticeCard } from '../../components/NoticeCard';
import { Row } from '../../components/Row';
import { RowGroup } from '../../components/RowGroup';
import { useToast } from '../../components/Toast';
import { ERROR_MESSAGES } from '../../constants/errorMessages';
import type { RunResult } from '../../context/RunStore';
import { useServices } from '../../context/ServicesContext';
import { type DetectionRun, getElapsedSec } from '../../domain/detection/detectionRun';
import { formatCaptureDuration } from '../../domain/detection/runLabels';
import { formatTimer } from '../../domain/formatting';

const DAMAGE_TEXTS = {
    samples: {
        title: 'Some touches couldn’t be read',
        message: 'The saved recording is damaged, so the map is incomplete. Start a new run for a full one.',
    },
    suggestions: {
        title: 'Suggestions were worked out again',
        message: 'The saved ones couldn’t be read. Your areas are not affected.',
    },
};

/** Says why the result is unsaved, damaged or partial. */
export function ResultNotices({ run, result }: { run: DetectionRun; result: RunResult }): ReactNode {
    const { runStore } = useServices();
    const showToast = useToast();

    async function retrySave(): Promise<void> {
        if (!(await runStore.saveResult(run))) {
            showToast(ERROR_MESSAGES.STORAGE_WRITE_FAILED, 'refusal');
        }
    }

    return (
        <>
            {result.isUnsaved && (
                <NoticeCard
                    icon={TriangleAlert}
                    title="This result isn’t saved"
                    message="Free up some space and retry, or it may be gone when the app closes."
                    action={{ label: 'Retry', onPress: retrySave }}
                />
            )}
            {result.damagedPart !== null && result.samples.length > 0 && (
                <NoticeCard icon={TriangleAlert} {...DAMAGE_TEXTS[result.damagedPart]} />
            )}
            {run.status === 'cancelled' && (
                <RowGroup>
                    <Row
                        icon={CircleSlash}
                        title="Partial results"
                        description={`The run ended after ${formatTimer(getElapsedSec(run))} of ${formatCaptureDuration(run.durationSec)}.`}
                    />
                </RowGroup>
            )}
        </>
    );
}
