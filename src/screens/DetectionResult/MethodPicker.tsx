import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/AppText';
import { SegmentedControl } from '../../components/SegmentedControl';
import type { SuggestionMethod } from '../../domain/detection/suggestion';
import { formatPercent } from '../../domain/formatting';
import { MAX_CONTROL_FONT_SCALE, SPACE } from '../../theme/metrics';
import type { MethodSummary } from './useSuggestionList';

const METHOD_LABELS: Record<SuggestionMethod, string> = { grid: 'Standard', fitted: 'Best fit' };

interface Props {
    summaries: readonly MethodSummary[];
    selectedMethod: SuggestionMethod;
    onSelect: (method: SuggestionMethod) => void;
}

/** The choice between the two lists, with each one's figures under its segment. */
export function MethodPicker({ summaries, selectedMethod, onSelect }: Props): ReactNode {
    return (
        <View style={styles.picker}>
            <SegmentedControl
                label="Suggestion method"
                segments={summaries.map(({ method }) => ({ value: method, label: METHOD_LABELS[method] }))}
                selectedValue={selectedMethod}
                onSelect={onSelect}
            />
            <View style={styles.figures}>
                {summaries.map(({ method, containedShare, screenShare }) => {
                    const touchText = `${formatPercent(containedShare)} of touches`;
                    const screenText = `${formatPercent(screenShare)} of screen`;
                    return (
                        <AppText
                            key={method}
                            variant="small"
                            maxFontSizeMultiplier={MAX_CONTROL_FONT_SCALE}
                            color={method === selectedMethod ? 'text' : 'secondaryText'}
                            isCentered
                            aria-label={`${METHOD_LABELS[method]}: ${touchText}, ${screenText}`}
                            style={styles.figure}>
                            {`${touchText}\n${screenText}`}
                        </AppText>
                    );
                })}
            </View>
        </View>
    );
}

const styles = StyleSheet.create({
    picker: { gap: 6, marginBottom: SPACE.xs },
    figures: { flexDirection: 'row' },
    figure: { flex: 1 },
});
