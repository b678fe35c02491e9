import { type ReactNode, useLayoutEffect, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { ScreenMap } from '../../components/ScreenMap/ScreenMap';
import type { ScreenProps } from '../../constants/routes';
import { createDraft, reprojectDraft } from '../../domain/editing/draft';
import { useRunTouches } from '../../hooks/useRunTouches';
import { useAreas, useDisplayGeometry, useRuns, useStoreState } from '../../hooks/useStoreState';
import { useSuspension } from '../../hooks/useSuspension';
import { usePalette } from '../../theme/ThemeProvider';
import { AreaLayer } from './AreaLayer';
import { AreaMenu } from './AreaMenu';
import { EditorDialogs } from './EditorDialogs';
import { EditorStore } from './EditorStore';
import { EditorToolbar } from './EditorToolbar';
import { EmptyHint } from './EmptyHint';
import { TrackedSurface } from './TrackedSurface';
import { useEditorExit } from './useEditorExit';
import { useMapGestures } from './useMapGestures';
import { useMapLayout } from './useMapLayout';
import { useObstacles } from './useObstacles';
import { useToolbarPlacement } from './useToolbarPlacement';

export function AreaEditorScreen({ route }: ScreenProps<'AreaEditor'>): ReactNode {
    const { selectedAreaId, runId, returnsHomeOnSave = false } = route.params ?? {};
    const palette = usePalette();
    const savedAreas = useAreas();
    const geometry = useDisplayGeometry();
    const runs = useRuns();
    const touches = useRunTouches(runs.find(run => run.id === runId) ?? runs[0]);
    const layout = useMapLayout(geometry);
    const { region, panelBounds } = layout;

    const [store] = useState(() => new EditorStore(createDraft(savedAreas, geometry, selectedAreaId)));
    const areas = useStoreState(store, state => state.draft.areas);
    const isMapLocked = useStoreState(store, state => state.section === 'adjust' || state.dialog !== null);
    const isIdle = useStoreState(store, state => state.drag === null && state.section === null);
    const gestureListener = useMapGestures(store, layout);
    const { saveDraft, requestDiscard, discardDraft } = useEditorExit(store, returnsHomeOnSave);

    const obstacles = useObstacles(areas, touches, region);
    const placement = useToolbarPlacement(store, panelBounds, obstacles);

    useSuspension();
    useLayoutEffect(() => store.updateDraft(draft => reprojectDraft(draft, geometry)), [geometry, store]);

    return (
        <View style={[styles.screen, { backgroundColor: palette.page }]}>
            <ScreenMap
                variant="canvas"
                geometry={geometry}
                height={layout.mapHeight}
                touches={runId === undefined ? undefined : touches}
            />
            {areas.length === 0 && isIdle && <EmptyHint bounds={panelBounds} toolbarRect={placement.rect} />}
            <AreaLayer store={store} layout={layout} />
            {isMapLocked ? (
                <View collapsable={false} style={StyleSheet.absoluteFill} />
            ) : (
                <TrackedSurface listener={gestureListener} testID="editor-map" />
            )}
            <EditorToolbar
                store={store}
                layout={layout}
                placement={placement}
                onSave={saveDraft}
                onDiscard={requestDiscard}
            />
            <AreaMenu store={store} bounds={panelBounds} obstacles={obstacles} toolbarRect={placement.rect} />
            <EditorDialogs store={store} onDiscard={discardDraft} />
        </View>
    );
}

const styles = StyleSheet.create({
    screen: { alignItems: 'center', flex: 1, justifyContent: 'center', overflow: 'hidden' },
});
