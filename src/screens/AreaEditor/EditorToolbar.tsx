import Plus from 'lucide-react-native/icons/plus';
import Redo2 from 'lucide-react-native/icons/redo-2';
import SlidersHorizontal from 'lucide-react-native/icons/sliders-horizontal';
import Undo2 from 'lucide-react-native/icons/undo-2';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/AppText';
import { usePendingAction } from '../../components/usePendingAction';
import { exceedsMaxCoverage, getCoverage, MAX_AREA_COUNT, MAX_COVERAGE } from '../../domain/areaLimits';
import type { BlockArea } from '../../domain/blockArea';
import { getSelectedArea, redoEdit, undoEdit } from '../../domain/editing/draft';
import { formatPercent } from '../../domain/formatting';
import { getRectCenter } from '../../domain/geometry';
import { useStoreState } from '../../hooks/useStoreState';
import { SPACE } from '../../theme/metrics';
import { usePalette } from '../../theme/ThemeProvider';
import { AddSection } from './AddSection';
import { AdjustSection } from './AdjustSection';
import type { EditorStore, ToolbarSection } from './EditorStore';
import { FITTED_TEXT_PROPS, IconButton, TextButton, ToolbarPressContext, ToolButton } from './ToolbarButtons';
import { ToolbarFrame } from './ToolbarFrame';
import { useAreaActions } from './useAreaActions';
import type { MapLayout } from './useMapLayout';
import type { ToolbarPlacement } from './useToolbarPlacement';

interface Props {
    store: EditorStore;
    layout: MapLayout;
    placement: ToolbarPlacement;
    onSave: () => Promise<void>;
    onDiscard: () => void;
}

function LimitSummary({ areas }: { areas: readonly BlockArea[] }): ReactNode {
    const coverage = getCoverage(areas);
    const isOverLimit = exceedsMaxCoverage(coverage);
    const coverageText = `${formatPercent(coverage)} blocked`;
    const limitText = formatPercent(MAX_COVERAGE);
    return (
        <View style={styles.summary}>
            <AppText {...FITTED_TEXT_PROPS} variant="small" color={isOverLimit ? 'danger' : 'secondaryText'} isCentered>
                {isOverLimit
                    ? `${coverageText} is over the ${limitText} limit`
                    : `${areas.length} of ${MAX_AREA_COUNT} areas · ${coverageText}, limit ${limitText}`}
            </AppText>
        </View>
    );
}

export function EditorToolbar({ store, layout, placement, onSave, onDiscard }: Props): ReactNode {
    const palette = usePalette();
    const draft = useStoreState(store, state => state.draft);
    const section = useStoreState(store, state => state.section);
    const isHidden = useStoreState(store, ({ drag }) => drag !== null && !drag.isStalled);
    const { checkAreaCount, getAreaCommands } = useAreaActions(store);
    const { isPending: isSaving, runAction: runSave } = usePendingAction(onSave);
    const selectedArea = getSelectedArea(draft);

    // A section opens toward the middle of the screen, so the buttons that opened it do not move.
    const opensUpward = getRectCenter(placement.rect).y > getRectCenter(layout.panelBounds).y;
    const sectionContent = section !== null && (
        <View style={[styles.section, opensUpward && styles.upperSection]}>
            {section === 'add' && <AddSection store={store} usableSize={layout.usableSize} />}
            {section === 'adjust' && selectedArea && (
                <AdjustSection store={store} area={selectedArea} areas={draft.areas} usableSize={layout.usableSize} />
            )}
        </View>
    );

    function toggleSection(targetSection: ToolbarSection): void {
        if (section === targetSection) {
            store.setSection(null);
        } else if (targetSection === 'adjust' || checkAreaCount()) {
            store.setSection(targetSection);
        }
    }

    return (
        <ToolbarPressContext value={placement.postponeRelocation}>
            <ToolbarFrame
                layout={layout}
                placement={placement}
                isHidden={isHidden}
                opensUpward={opensUpward}
                hasSection={section !== null}
                revealedArea={section === 'adjust' ? selectedArea : undefined}>
                {opensUpward && sectionContent}
                <View style={[styles.row, styles.header, { borderColor: palette.border }]}>
                    <TextButton variant="secondary" label="Discard" isDisabled={isSaving} onPress={onDiscard} />
                    <View style={[styles.row, styles.history]}>
                        <IconButton
                            label="Undo"
                            icon={Undo2}
                            isDisabled={draft.undoStack.length === 0}
                            onPress={() => store.updateDraft(undoEdit)}
                        />
                        <IconButton
                            label="Redo"
                            icon={Redo2}
                            isDisabled={draft.redoStack.length === 0}
                            onPress={() => store.updateDraft(redoEdit)}
                        />
                    </View>
                    <TextButton label="Save" isDisabled={isSaving} onPress={runSave} />
                </View>
                <View style={styles.row}>
                    <ToolButton
                        label="Add"
                        icon={Plus}
                        isExpanded={section === 'add'}
                        onPress={() => toggleSection('add')}
                    />
                    <ToolButton
                        label="Adjust"
                        icon={SlidersHorizontal}
                        isExpanded={section === 'adjust'}
                        isDisabled={draft.areas.length === 0}
                        onPress={() => toggleSection('adjust')}
                    />
                    {getAreaCommands(selectedArea).map((command, index) => (
                        <ToolButton key={index} {...command} isDisabled={selectedArea === undefined} />
                    ))}
                </View>
                {!opensUpward && sectionContent}
                <LimitSummary areas={draft.areas} />
            </ToolbarFrame>
        </ToolbarPressContext>
    );
}

// Containers let touches through to the frame's drag surface.
const styles = StyleSheet.create({
    row: { flexDirection: 'row', pointerEvents: 'box-none' },
    header: { borderBottomWidth: 1, marginBottom: 2, paddingBottom: SPACE.sm },
    history: { flexGrow: 1, justifyContent: 'flex-end', paddingRight: SPACE.xs },
    section: { gap: SPACE.sm - 2, paddingBottom: SPACE.xs, paddingTop: 2, pointerEvents: 'box-none' },
    upperSection: { paddingBottom: SPACE.md },
    summary: { paddingBottom: SPACE.sm, paddingTop: 2, pointerEvents: 'none' },
});
