import { useRef, useState } from 'react';

/** Wraps `action` so that calls are ignored while its promise is pending. `action` handles its own errors. */
export function usePendingAction(action: () => unknown): { isPending: boolean; runAction: () => void } {
    const [isPending, setIsPending] = useState(false);
    // State alone would let through a second tap that arrives before the next render.
    const isPendingRef = useRef(false);

    function updatePending(value: boolean): void {
        isPendingRef.current = value;
        setIsPending(value);
    }

    function runAction(): void {
        const result = isPendingRef.current ? undefined : action();
        if (result instanceof Promise) {
            updatePending(true);
            void result.finally(() => updatePending(false));
        }
    }

    return { isPending, runAction };
}
