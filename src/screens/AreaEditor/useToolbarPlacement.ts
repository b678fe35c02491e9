import { useCallback, useEffect, useEffectEvent, useLayoutEffect, useRef, useState } from 'react';
import type { Obstacle } from '../../domain/editing/obstacles';
import { clampPosition, findClearPosition } from '../../domain/editing/placement';
import { clampNumber, type Point, type Rect } from '../../domain/geometry';
import { useStoreState } from '../../hooks/useStoreState';
import type { EditorStore } from './EditorStore';

/** After a button press the toolbar stays for this long, since another press is likely to follow. */
const RELOCATION_DELAY_MS = 2500;

const MIN_WIDTH = 264;
const MAX_WIDTH = 320;
/** Leaves room beside the toolbar for a strip on one edge. */
const SIDE_CLEARANCE = 48;
const ESTIMATED_HEIGHT = 152;

export interface ToolbarPlacement {
    /** The toolbar without its open section, in window coordinates. */
    rect: Rect;
    setHeight: (height: number) => void;
    /** Ends automatic placement. */
    pinToolbar: (position: Point) => void;
    /** Reports that a pointer went down on a toolbar button. */
    postponeRelocation: () => void;
}

/** Keeps the toolbar clear of `obstacles`: at once after a drag, and only after a pause when a button was used. */
export function useToolbarPlacement(store: EditorStore, bounds: Rect, obstacles: Obstacle[]): ToolbarPlacement {
    const isInUse = useStoreState(
        store,
        ({ section, dialog, menu }) => section !== null || dialog !== null || menu !== null,
    );
    const isDragging = useStoreState(store, state => state.drag !== null);
    const width = clampNumber(bounds.width - SIDE_CLEARANCE, MIN_WIDTH, MAX_WIDTH);
    const [height, setHeight] = useState(ESTIMATED_HEIGHT);
    const [position, setPosition] = useState({ x: bounds.x + (bounds.width - width) / 2, y: bounds.y });
    const [isPinned, setIsPinned] = useState(false);
    const [pressCount, setPressCount] = useState(0);
    const wasButtonPressed = useRef(false);
    const size = { width, height };

    const relocateToolbar = useEffectEvent(() => setPosition(findClearPosition(position, size, bounds, obstacles)));
    const canRelocate = !isPinned && !isInUse && !isDragging;

    useEffect(() => {
        if (isDragging) {
            wasButtonPressed.current = false;
        }
    }, [isDragging]);

    useLayoutEffect(() => {
        if (canRelocate && wasButtonPressed.current) {
            const timer = setTimeout(() => relocateToolbar(), RELOCATION_DELAY_MS);
            return () => clearTimeout(timer);
        }
        if (canRelocate) {
            relocateToolbar();
        }
        return undefined;
    }, [bounds, canRelocate, height, obstacles, pressCount]);

    const postponeRelocation = useCallback(() => {
        wasButtonPressed.current = true;
        setPressCount(count => count + 1);
    }, []);

    function pinToolbar(nextPosition: Point): void {
        setIsPinned(true);
        setPosition(nextPosition);
    }

    return { rect: { ...size, ...clampPosition(position, size, bounds) }, setHeight, pinToolbar, postponeRelocation };
}
