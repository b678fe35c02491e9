import type { ReactNode } from 'react';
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
export function PointerSurface({
    onPointerDown,
    onPointerMove,
    onPointerUp,
    onPointerCancel,
    usesWindowCoordinates,
    testID,
}: Props): ReactNode {
    function forwardTouches(listener: (pointer: Pointer) => void): (event: GestureTouchEvent) => void {
        return event =>
            event.changedTouches.forEach(({ id, x, y, absoluteX, absoluteY }) =>
                listener(usesWindowCoordinates ? { id, x: absoluteX, y: absoluteY } : { id, x, y }),
            );
    }

    const gesture = useManualGesture({
        testID,
        onTouchesDown: forwardTouches(onPointerDown),
        onTouchesMove: forwardTouches(onPointerMove),
        onTouchesUp: forwardTouches(onPointerUp),
        onTouchesCancel: forwardTouches(onPointerCancel),
    });
    return (
        <GestureDetector gesture={gesture}>
            <View collapsable={false} testID={testID} style={StyleSheet.absoluteFill} />
        </GestureDetector>
    );
}
