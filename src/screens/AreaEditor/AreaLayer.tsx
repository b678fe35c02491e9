import { memo, type ReactNode } from 'react';
import { Pressable, StyleSheet, View } from 'react-native';
import { hasMinimumSize } from '../../domain/areaLimits';
import { describeRect, getDefaultAreaName, getPositionName } from '../../domain/areaNames';
import { type DraftArea, getAreaNameAt } from '../../domain/editing/draftAreas';
import { getHandleFrame } from '../../domain/editing/handles';
import { getBoundingRect, type Rect, scaleRect, type Size } from '../../domain/geometry';
import { useStoreState } from '../../hooks/useStoreState';
import { usePalette } from '../../theme/ThemeProvider';
import { AreaLabel } from './AreaLabel';
import { AreaShape } from './AreaShape';
import type { EditorStore } from './EditorStore';
import type { MapLayout } from './useMapLayout';

interface Props {
    store: EditorStore;
    layout: MapLayout;
}

function formatSize(fractions: Rect, usableSize: Size): string {
    const { width, height } = scaleRect(fractions, usableSize);
    return `${Math.round(width)} × ${Math.round(height)}`;
}

function describeArea(area: DraftArea, usableSize: Size): string {
    const namePrefix = area.name === getPositionName(area) ? '' : `${area.name}, `;
    return `${namePrefix}${describeRect(area, usableSize)}${area.enabled ? '' : ', disabled'}`;
}

const AreaItem = memo(({ store, layout: { region, usableSize }, area }: Props & { area: DraftArea }): ReactNode => {
    const palette = usePalette();
    const isSelected = useStoreState(
        store,
        ({ draft, drag }) => draft.selectedAreaId === area.id && drag?.target.type !== 'draw',
    );
    const dragRect = useStoreState(store, ({ drag, dragRect: rect }) =>
        drag !== null && drag.target.type !== 'draw' && drag.target.area.id === area.id ? rect : null,
    );
    const fractions = dragRect ?? area;
    const rect = scaleRect(fractions, region);
    const handleFrame = isSelected ? getHandleFrame(rect, region) : null;
    const colorRole = area.enabled ? 'accent' : 'secondaryText';
    const details = [isSelected && formatSize(fractions, usableSize), !area.enabled && 'Disabled'].filter(Boolean);
    return (
        <View role="listitem" testID={`area-${area.id}`} style={[styles.item, isSelected && styles.selectedItem]}>
            <AreaShape rect={rect} handleFrame={handleFrame} color={palette[colorRole]} isDashed={!area.enabled} />
            <AreaLabel
                bounds={getBoundingRect(rect, handleFrame ?? rect)}
                regionSize={region}
                name={getAreaNameAt(area, fractions, store.getState().draft.areas)}
                detail={details.join(' · ') || null}
                highlight={isSelected ? colorRole : null}
            />
            {/* For screen readers and keyboards. Touches go to the surface above. */}
            <Pressable
                role="button"
                aria-label={describeArea(area, usableSize)}
                aria-selected={isSelected}
                onPress={() => store.selectArea(area.id)}
                style={[styles.target, { left: rect.x, top: rect.y, width: rect.width, height: rect.height }]}
            />
        </View>
    );
});

function DrawPreview({ store, layout: { region, usableSize } }: Props): ReactNode {
    const palette = usePalette();
    const fractions = useStoreState(store, ({ drag, dragRect }) => (drag?.target.type === 'draw' ? dragRect : null));
    if (fractions === null) {
        return null;
    }
    const rect = scaleRect(fractions, region);
    const isValid = hasMinimumSize(fractions, usableSize);
    const colorRole = isValid ? 'accent' : 'secondaryText';
    return (
        <View testID="draw-preview" style={[styles.item, styles.selectedItem]}>
            <AreaShape rect={rect} handleFrame={null} color={palette[colorRole]} isDashed={!isValid} />
            <AreaLabel
                bounds={rect}
                regionSize={region}
                name={isValid ? getDefaultAreaName(fractions, store.getState().draft.areas) : 'Too small'}
                detail={formatSize(fractions, usableSize)}
                highlight={colorRole}
            />
        </View>
    );
}

export const AreaLayer = memo(({ store, layout }: Props): ReactNode => {
    const areas = useStoreState(store, state => state.draft.areas);
    const { x: left, y: top, width, height } = layout.region;
    return (
        <View role="list" aria-label="Blocked areas" style={[styles.layer, { left, top, width, height }]}>
            {areas.map(area => (
                <AreaItem key={area.id} store={store} layout={layout} area={area} />
            ))}
            <DrawPreview store={store} layout={layout} />
        </View>
    );
});

const styles = StyleSheet.create({
    // `zIndex` makes a stacking context, which keeps the selected item below the touch surface.
    layer: { position: 'absolute', zIndex: 0 },
    item: { ...StyleSheet.absoluteFill, pointerEvents: 'box-none' },
    selectedItem: { zIndex: 1 },
    target: { position: 'absolute' },
});
