import { createContext, useContext } from 'react';

export type HapticKind = 'toggle' | 'snap' | 'refusal';

export const HapticsContext = createContext<(kind: HapticKind) => void>(() => {});

export function useHaptics(): (kind: HapticKind) => void {
    return useContext(HapticsContext);
}
