import { type ReactNode, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Path } from 'react-native-svg';
import { type Pointer, PointerSurface } from '../../components/PointerSurface';
import type { Point } from '../../domain/geometry';
import { usePalette } from '../../theme/ThemeProvider';
import { PaintTrail } from './PaintTrail';

const BRUSH_SIZE_DP = 16;

interface Props {
    onTouchStart: () => void;
    onTouchMove: (point: Point) => void;
}

/** Paints every pointer that reaches the app. Mount it again to clear it. */
export function PaintLayer({ onTouchStart, onTouchMove }: Props): ReactNode {
    const palette = usePalette();
    const [trail] = useState(() => new PaintTrail());
    const [lastPositions] = useState(() => new Map<number, Point>());
    const [paths, setPaths] = useState(trail.paths);

    function paintPointer(pointer: Pointer): void {
        trail.paintSegment(lastPositions.get(pointer.id) ?? pointer, pointer);
        lastPositions.set(pointer.id, pointer);
        setPaths(trail.paths);
    }

    function releasePointer(pointer: Pointer): void {
        lastPositions.delete(pointer.id);
    }

    return (
        <>
            <View aria-hidden testID="paint" style={styles.paint}>
                <Svg width="100%" height="100%">
                    {paths.map((path, index) => (
                        <Path
                            key={index}
                            d={path}
                            fill="none"
                            stroke={palette.touch}
                            strokeWidth={BRUSH_SIZE_DP}
                            strokeLinecap="round"
                            strokeLinejoin="round"
                        />
                    ))}
                </Svg>
            </View>
            <PointerSurface
                testID="test-pad"
                onPointerDown={pointer => {
                    paintPointer(pointer);
                    onTouchStart();
                }}
                onPointerMove={pointer => {
                    paintPointer(pointer);
                    onTouchMove(pointer);
                }}
                onPointerUp={releasePointer}
                onPointerCancel={releasePointer}
            />
        </>
    );
}

const styles = StyleSheet.create({
    paint: { ...StyleSheet.absoluteFill, opacity: 0.75, pointerEvents: 'none' },
});
