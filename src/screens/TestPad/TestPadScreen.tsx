import { type ReactNode, useMemo, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { createAreaMarks, describeAreaMap } from '../../components/ScreenMap/areaMarks';
import { ScreenMap } from '../../components/ScreenMap/ScreenMap';
import { useFittedMapHeight } from '../../components/ScreenMap/useFittedMapHeight';
import type { ScreenProps } from '../../constants/routes';
import { getEnabledAreas } from '../../domain/blockArea';
import { getDisplaySize, getUsableRect } from '../../domain/displayGeometry';
import { containsPoint, convertToFractions, type Point } from '../../domain/geometry';
import { useAreas, useDisplayGeometry } from '../../hooks/useStoreState';
import { usePalette } from '../../theme/ThemeProvider';
import { PaintLayer } from './PaintLayer';
import { TestPadPanel } from './TestPadPanel';

/** The real area windows stay up here, so a blocked touch never reaches the paint layer. */
export function TestPadScreen({ navigation }: ScreenProps<'TestPad'>): ReactNode {
    const palette = usePalette();
    const areas = useAreas();
    const geometry = useDisplayGeometry();
    const mapHeight = useFittedMapHeight(geometry);
    const marks = useMemo(() => createAreaMarks(areas), [areas]);
    const [clearCount, setClearCount] = useState(0);
    const [touchCount, setTouchCount] = useState(0);
    const [hasSwipeCrossedArea, setHasSwipeCrossedArea] = useState(false);

    function checkSwipe(point: Point): void {
        const scale = mapHeight / getDisplaySize(geometry).height;
        const fractions = convertToFractions({ x: point.x / scale, y: point.y / scale }, getUsableRect(geometry));
        if (getEnabledAreas(areas).some(area => containsPoint(area, fractions))) {
            setHasSwipeCrossedArea(true);
        }
    }

    function clearPad(): void {
        setClearCount(clearCount + 1);
        setTouchCount(0);
        setHasSwipeCrossedArea(false);
    }

    return (
        <View style={[styles.screen, { backgroundColor: palette.page }]}>
            <View>
                <ScreenMap
                    variant="canvas"
                    geometry={geometry}
                    height={mapHeight}
                    marks={marks}
                    description={describeAreaMap(areas, geometry)}
                />
                <PaintLayer
                    key={clearCount}
                    onTouchStart={() => setTouchCount(count => count + 1)}
                    onTouchMove={checkSwipe}
                />
            </View>
            <TestPadPanel
                touchCount={touchCount}
                hasSwipeCrossedArea={hasSwipeCrossedArea}
                onClear={clearPad}
                onEdit={() => navigation.navigate('AreaEditor')}
                onBack={navigation.goBack}
            />
        </View>
    );
}

const styles = StyleSheet.create({
    screen: { alignItems: 'center', flex: 1, justifyContent: 'center' },
});
