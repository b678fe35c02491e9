import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle, G, Rect as SvgRect } from 'react-native-svg';
import { getHandleCenter, HANDLES } from '../../domain/editing/handles';
import { EPSILON, getBoundingRect, type Rect } from '../../domain/geometry';
import { FIXED_COLORS } from '../../theme/palette';

const CORNER_HANDLE_RADIUS = 7;
const EDGE_HANDLE_RADIUS = 5.5;
const CANVAS_PADDING = 10;

interface Props {
    rect: Rect;
    /** Draws the handles. */
    handleFrame: Rect | null;
    color: string;
    isDashed: boolean;
}

/** Its canvas is only as large as the shape, since Android rasterizes a whole canvas on every change. */
export function AreaShape({ rect, handleFrame, color, isDashed }: Props): ReactNode {
    const bounds = getBoundingRect(rect, handleFrame ?? rect);
    const left = bounds.x - CANVAS_PADDING;
    const top = bounds.y - CANVAS_PADDING;
    const isFrameLarger =
        handleFrame !== null && Math.max(handleFrame.width - rect.width, handleFrame.height - rect.height) > EPSILON;
    return (
        <View aria-hidden style={[styles.shape, { left, top }]}>
            <Svg width={bounds.width + 2 * CANVAS_PADDING} height={bounds.height + 2 * CANVAS_PADDING}>
                <G transform={`translate(${-left} ${-top})`} stroke={color}>
                    <SvgRect
                        {...rect}
                        rx={3}
                        fill={color}
                        fillOpacity={isDashed ? 0.08 : 0.22}
                        strokeWidth={handleFrame === null ? 1.5 : 2}
                        strokeDasharray={isDashed ? '6 4' : undefined}
                    />
                    {isFrameLarger && (
                        <SvgRect {...handleFrame} fill="none" strokeOpacity={0.7} strokeDasharray="2 3" />
                    )}
                    {handleFrame !== null &&
                        HANDLES.map((handle, index) => {
                            const { x, y } = getHandleCenter(handleFrame, handle);
                            const radius = handle.x * handle.y === 0 ? EDGE_HANDLE_RADIUS : CORNER_HANDLE_RADIUS;
                            return (
                                <Circle
                                    key={index}
                                    cx={x}
                                    cy={y}
                                    r={radius}
                                    fill={FIXED_COLORS.white}
                                    strokeWidth={2}
                                />
                            );
                        })}
                </G>
            </Svg>
        </View>
    );
}

const styles = StyleSheet.create({
    shape: { pointerEvents: 'none', position: 'absolute' },
});
