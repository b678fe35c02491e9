import { useNavigation } from '@react-navigation/native';
import TabletSmartphone from 'lucide-react-native/icons/tablet-smartphone';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactNode } from 'react';
import { ActionButton } from '../../components/ActionButton';
import { NoticeCard } from '../../components/NoticeCard';
import { RowGroup } from '../../components/RowGroup';
import { Section } from '../../components/Section';
import { ERROR_MESSAGES } from '../../constants/errorMessages';
import type { AppNavigation } from '../../constants/routes';
import { MAX_AREA_COUNT } from '../../domain/areaLimits';
import type { DetectionRun } from '../../domain/detection/detectionRun';
import { MethodPicker } from './MethodPicker';
import { SuggestionRow } from './SuggestionRow';
import { useSuggestionActions } from './useSuggestionActions';
import type { SuggestionList } from './useSuggestionList';

interface Props {
    run: DetectionRun;
    list: SuggestionList;
    isCountEstimated: boolean;
    /** Advice to read before accepting everything. */
    children: ReactNode;
}

export function SuggestionSection({ run, list, isCountEstimated, children }: Props): ReactNode {
    const { items, areas, canAccept, summaries, selectedSummary, selectMethod } = list;
    const navigation = useNavigation<AppNavigation>();
    const actions = useSuggestionActions(run, list);
    const pendingItems = items.filter(item => item.status.kind === 'pending');
    const hasPendingItems = pendingItems.length > 0;
    return (
        <>
            <Section title="Suggested areas">
                {hasPendingItems && !canAccept && (
                    <NoticeCard
                        icon={TabletSmartphone}
                        title="Can’t accept on this screen"
                        message="This phone has two screens. Open the run on the one it was recorded on, with no areas on the other."
                    />
                )}
                {hasPendingItems && canAccept && areas.length >= MAX_AREA_COUNT && (
                    <NoticeCard
                        icon={TriangleAlert}
                        title="Area limit reached"
                        message={ERROR_MESSAGES.TOO_MANY_AREAS}
                        action={{
                            label: 'Edit',
                            accessibilityLabel: 'Edit areas',
                            variant: 'secondary',
                            onPress: () => navigation.navigate('AreaEditor', { runId: run.id }),
                        }}
                    />
                )}
                {selectedSummary && summaries.length > 1 && (
                    <MethodPicker
                        summaries={summaries}
                        selectedMethod={selectedSummary.method}
                        onSelect={selectMethod}
                    />
                )}
                <RowGroup>
                    {items.map(item => (
                        <SuggestionRow
                            key={item.index}
                            item={item}
                            actions={actions}
                            canAccept={canAccept}
                            isCountEstimated={isCountEstimated}
                            isOnlyItem={items.length === 1}
                        />
                    ))}
                </RowGroup>
            </Section>
            {children}
            {hasPendingItems && items.length > 1 && (
                <ActionButton
                    label={pendingItems.length === items.length ? 'Accept all' : 'Accept the rest'}
                    isDisabled={!canAccept}
                    onPress={() => actions.acceptItems(pendingItems)}
                />
            )}
            {!hasPendingItems && <ActionButton label="Done" onPress={() => navigation.popTo('Home')} />}
        </>
    );
}
