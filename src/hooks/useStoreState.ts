import { useSyncExternalStore } from 'react';
import type { ObservableStore } from '../context/ObservableStore';
import { useServices } from '../context/ServicesContext';
import type { BlockArea } from '../domain/blockArea';
import type { BlockingStatus, PermissionKind } from '../domain/blockingStatus';
import type { DetectionRun } from '../domain/detection/detectionRun';
import type { DisplayGeometry } from '../domain/displayGeometry';
import type { Settings } from '../domain/settings';

/** Renders again only when the result of `selectValue` changes identity. */
export function useStoreState<State extends object, Value>(
    store: ObservableStore<State>,
    selectValue: (state: State) => Value,
): Value {
    return useSyncExternalStore(store.subscribe, () => selectValue(store.getState()));
}

/** The fractions refer to `useDisplayGeometry()`. */
export function useAreas(): readonly BlockArea[] {
    return useStoreState(useServices().configurationStore, state => state.areas);
}

/** Always a portrait geometry. */
export function useDisplayGeometry(): DisplayGeometry {
    return useStoreState(useServices().configurationStore, state => state.displayGeometry);
}

/** True when the areas belong to a panel other than the current one, as on a foldable. */
export function useIsOtherPanel(): boolean {
    return useStoreState(useServices().configurationStore, state => state.isOtherPanel);
}

export function useSetting<Name extends keyof Settings>(name: Name): Settings[Name] {
    return useStoreState(useServices().configurationStore, state => state.settings[name]);
}

export function useBlockingStatus(): BlockingStatus {
    return useStoreState(useServices().blockingStore, state => state.status);
}

export function usePermission(kind: PermissionKind): boolean {
    return useStoreState(useServices().blockingStore, state => state.permissions[kind]);
}

/** Newest first. */
export function useRuns(): readonly DetectionRun[] {
    return useStoreState(useServices().runStore, state => state.runs);
}
