import { type ReactNode, useEffect, useLayoutEffect, useRef, useState } from 'react';
import { PointerSurface } from '../../components/PointerSurface';
import { type GestureListener, PointerTracker } from '../../domain/editing/PointerTracker';

interface Props {
    listener: GestureListener;
    usesWindowCoordinates?: boolean;
    testID: string;
}

/** Fills its parent and reports taps, long presses and drags. Unmounting it cancels a drag. */
export function TrackedSurface({ listener, ...surfaceProps }: Props): ReactNode {
    const listenerRef = useRef(listener);
    const [tracker] = useState(() => new PointerTracker(() => listenerRef.current));

    useLayoutEffect(() => {
        listenerRef.current = listener;
    });
    useEffect(() => () => tracker.cancelAllPointers(), [tracker]);

    return (
        <PointerSurface
            {...surfaceProps}
            onPointerDown={pointer => tracker.pressPointer(pointer.id, pointer)}
            onPointerMove={pointer => tracker.movePointer(pointer.id, pointer)}
            onPointerUp={pointer => tracker.releasePointer(pointer.id, pointer)}
            onPointerCancel={pointer => tracker.cancelPointer(pointer.id)}
        />
    );
}
