import { useNavigation } from '@react-navigation/native';
import Pencil from 'lucide-react-native/icons/pencil';
import { type ReactNode, useMemo } from 'react';
import { ActionButton } from '../../components/ActionButton';
import { AppText } from '../../components/AppText';
import { Card } from '../../components/Card';
import { Section } from '../../components/Section';
import type { AppNavigation } from '../../constants/routes';
import type { RunResult } from '../../context/RunStore';
import type { DetectionRun } from '../../domain/detection/detectionRun';
import { getDowns } from '../../domain/detection/touchSample';
import { areTouchesScattered } from '../../domain/suggestions/computeSuggestions';
import { HeatMapCard } from './HeatMapCard';
import { ResultAdvice } from './ResultAdvice';
import { SuggestionSection } from './SuggestionSection';
import { useSuggestionList } from './useSuggestionList';

/** The result of a run that recorded touches, with or without suggestions. */
export function TouchResult({ run, result }: { run: DetectionRun; result: RunResult }): ReactNode {
    const { samples } = result;
    const navigation = useNavigation<AppNavigation>();
    const list = useSuggestionList(run, result);
    const hasSuggestions = result.suggestions.length > 0;
    const isCountEstimated = useMemo(() => getDowns(samples).length < run.touchCount, [run, samples]);
    const isScattered = !hasSuggestions && areTouchesScattered(run.touchCount);
    const advice = <ResultAdvice run={run} isScattered={isScattered} />;
    const heatMap = <HeatMapCard run={run} samples={samples} list={list} />;

    if (hasSuggestions) {
        return (
            <>
                {heatMap}
                <SuggestionSection run={run} list={list} isCountEstimated={isCountEstimated}>
                    {advice}
                </SuggestionSection>
            </>
        );
    }
    return (
        <>
            {isScattered && advice}
            {heatMap}
            <Section title="No area to suggest">
                <Card>
                    <AppText color="secondaryText">
                        {isScattered
                            ? 'The touches are all over the screen, so blocking one patch won’t stop them.'
                            : 'These touches don’t form a patch yet. Try a longer run, or draw an area over the dots yourself.'}
                    </AppText>
                    <ActionButton
                        variant={isScattered ? 'secondary' : 'primary'}
                        icon={Pencil}
                        label="Draw area"
                        onPress={() => navigation.navigate('AreaEditor', { runId: run.id, returnsHomeOnSave: true })}
                    />
                </Card>
            </Section>
            {!isScattered && advice}
        </>
    );
}
