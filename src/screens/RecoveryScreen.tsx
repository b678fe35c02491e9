import RotateCcw from 'lucide-react-native/icons/rotate-ccw';
import type { ReactNode } from 'react';
import { ActionButton } from '../components/ActionButton';
import { AppText } from '../components/AppText';
import { FailureCard } from '../components/FailureCard';
import { Page } from '../components/Page';
import { ERROR_MESSAGES } from '../constants/errorMessages';
import { getErrorCode } from '../domain/errors';
import type { LaunchState } from '../hooks/useLaunch';

interface Props {
    /** 'ready' means that the launch succeeded and a screen then failed to render. */
    launchState: Exclude<LaunchState, { status: 'loading' }>;
    onRetry: () => void;
}

function describeFailure(launchState: Props['launchState']): { title: string; message: string } {
    if (launchState.status === 'ready') {
        return { title: 'Something went wrong', message: 'This screen couldn’t be shown. Your saved areas are safe.' };
    }
    if (getErrorCode(launchState.error) === 'NEWER_SCHEMA_VERSION') {
        return { title: 'Update needed', message: ERROR_MESSAGES.NEWER_SCHEMA_VERSION };
    }
    return {
        title: 'Couldn’t open your data',
        message: 'Nothing was deleted. Try again, and free up some space on your phone if this keeps happening.',
    };
}

export function RecoveryScreen({ launchState, onRetry }: Props): ReactNode {
    return (
        <Page title="Stillglass" subtitle="Block ghost touches">
            <FailureCard {...describeFailure(launchState)}>
                <ActionButton icon={RotateCcw} label="Try again" onPress={onRetry} />
            </FailureCard>
            <AppText variant="caption" color="secondaryText" isCentered>
                If blocking was on, it still is. You can pause it from the notification, or by holding the app’s icon.
            </AppText>
        </Page>
    );
}
