import { type ReactNode, useLayoutEffect, useMemo, useRef } from 'react';
import { StyleSheet, View } from 'react-native';
import { GestureDetector, type GestureTouchEvent, useManualGesture } from 'react-native-gesture-handler';
import type { Point } from '../domain/geometry';

/** `x` and `y` are dp from the top left corner of the surface, or of the window with `usesWindowCoordinates`. */
export interface Pointer extends Point {
    id: number;
}

interface Props {
    onPointerDown: (pointer: Pointer) => void;
    onPointerMove: (pointer: Pointer) => void;
    onPointerUp: (pointer: Pointer) => void;
    /** The system took the pointer away, for example for a Back swipe. */
    onPointerCancel: (pointer: Pointer) => void;
    /** For a surface that moves with the pointer. */
    usesWindowCoordinates?: boolean;
    testID: string;
}

/**
 * Fills its parent and reports each pointer by itself. The built-in gestures merge all pointers into one, so a
 * ghost touch would end or redirect them.
 */
export function PointerSurface({ usesWindowCoordinates, testID, ...listeners }: Props): ReactNode {
    const listenersRef = useRef(listeners);
    useLayoutEffect(() => {
        listenersRef.current = listeners;
    });

    // On Android, each new config briefly resets the native handler, which drops a touch event arriving meanwhile.
    const config = useMemo(() => {
        function forwardTouches(listenerName: keyof typeof listeners): (event: GestureTouchEvent) => void {
            return event =>
                event.changedTouches.forEach(({ id, x, y, absoluteX, absoluteY }) =>
                    listenersRef.current[listenerName](
                        usesWindowCoordinates ? { id, x: absoluteX, y: absoluteY } : { id, x, y },
                    ),
                );
        }
        return {
            testID,
            onTouchesDown: forwardTouches('onPointerDown'),
            onTouchesMove: forwardTouches('onPointerMove'),
            onTouchesUp: forwardTouches('onPointerUp'),
            onTouchesCancel: forwardTouches('onPointerCancel'),
        };
    }, [testID, usesWindowCoordinates]);
    const gesture = useManualGesture(config);
    return (
        <GestureDetector gesture={gesture}>
            <View collapsable={false} testID={testID} style={StyleSheet.absoluteFill} />
        </GestureDetector>
    );
}
