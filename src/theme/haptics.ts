import { createContext, useContext } from 'react';
import type { HapticKind } from '../domain/hapticKind';

export const HapticsContext = createContext<(kind: HapticKind) => void>(() => {});

export function useHaptics(): (kind: HapticKind) => void {
    return useContext(HapticsContext);
}
