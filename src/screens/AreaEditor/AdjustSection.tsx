import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/AppText';
import { StepControl } from '../../components/StepControl';
import { getSelectedArea } from '../../domain/editing/draft';
import type { DraftArea } from '../../domain/editing/draftAreas';
import { getStepSize, stepRect } from '../../domain/editing/steps';
import { isSameRect, type Rect, scaleRect, type Size } from '../../domain/geometry';
import { MAX_CONTROL_FONT_SCALE, SPACE } from '../../theme/metrics';
import type { EditorStore } from './EditorStore';
import { FITTED_TEXT_PROPS, IconButton } from './ToolbarButtons';

const FIELD_ROWS = [
    ['x', 'y'],
    ['width', 'height'],
] as const;

const FIELD_CAPTIONS: Record<keyof Rect, string> = { x: 'Left', y: 'Top', width: 'Width', height: 'Height' };

interface Props {
    store: EditorStore;
    area: DraftArea;
    areas: readonly DraftArea[];
    usableSize: Size;
}

export function AdjustSection({ store, area, areas, usableSize }: Props): ReactNode {
    const rectDp = scaleRect(area, usableSize);
    const hasOneArea = areas.length === 1;

    function canStep(field: keyof Rect, direction: -1 | 1): boolean {
        return !isSameRect(stepRect(area, field, direction, usableSize), area);
    }

    function stepField(field: keyof Rect, direction: -1 | 1, repeatCount: number): void {
        // Repeats can outpace rendering, so the area is read from the store.
        const latestArea = getSelectedArea(store.getState().draft) ?? area;
        const rect = stepRect(latestArea, field, direction * getStepSize(repeatCount), usableSize);
        store.applyEdit({ type: 'setRect', areaId: latestArea.id, rect }, repeatCount > 0);
    }

    return (
        <>
            {FIELD_ROWS.map(fields => (
                <View key={fields[0]} style={styles.row}>
                    {fields.map(field => (
                        <View key={field} style={styles.cell}>
                            <StepControl
                                repeatsWhileHeld
                                name={FIELD_CAPTIONS[field].toLowerCase()}
                                caption={FIELD_CAPTIONS[field]}
                                valueText={String(Math.round(rectDp[field]))}
                                canDecrease={canStep(field, -1)}
                                canIncrease={canStep(field, 1)}
                                onStep={(direction, repeatCount) => stepField(field, direction, repeatCount)}
                            />
                        </View>
                    ))}
                </View>
            ))}
            <View style={[styles.row, styles.areaPicker]}>
                <IconButton
                    label="Previous area"
                    icon={ChevronLeft}
                    isDisabled={hasOneArea}
                    onPress={() => store.selectAdjacentArea(-1)}
                />
                <View accessible aria-live="polite" style={styles.cell}>
                    <AppText
                        variant="captionStrong"
                        isCentered
                        numberOfLines={1}
                        maxFontSizeMultiplier={MAX_CONTROL_FONT_SCALE}>
                        {area.name}
                    </AppText>
                    <AppText {...FITTED_TEXT_PROPS} variant="small" color="secondaryText" isCentered>
                        {`${areas.indexOf(area) + 1} of ${areas.length} · dragging is off`}
                    </AppText>
                </View>
                <IconButton
                    label="Next area"
                    icon={ChevronRight}
                    isDisabled={hasOneArea}
                    onPress={() => store.selectAdjacentArea(1)}
                />
            </View>
        </>
    );
}

const styles = StyleSheet.create({
    row: { alignItems: 'center', flexDirection: 'row', gap: SPACE.sm - 2 },
    cell: { flex: 1 },
    areaPicker: { marginVertical: -SPACE.xs },
});
