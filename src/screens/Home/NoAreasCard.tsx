import { useNavigation } from '@react-navigation/native';
import Radar from 'lucide-react-native/icons/radar';
import SquareDashed from 'lucide-react-native/icons/square-dashed';
import type { ReactNode } from 'react';
import { ActionButton } from '../../components/ActionButton';
import { MessageCard } from '../../components/MessageCard';
import type { MapMark } from '../../components/ScreenMap/MarkLayer';
import { ScreenMap } from '../../components/ScreenMap/ScreenMap';
import type { AppNavigation } from '../../constants/routes';
import { useDisplayGeometry } from '../../hooks/useStoreState';

const GOLDEN_ANGLE = 2.4;

const ILLUSTRATION_MARKS: MapMark[] = [{ rect: { x: 0.46, y: 0.29, width: 0.4, height: 0.2 }, kind: 'suggestion' }];

/** A spiral of dots inside the illustration's mark. */
const ILLUSTRATION_TOUCHES = Array.from({ length: 14 }, (_, index) => ({
    x: 0.66 + 0.02 * Math.sqrt(index) * Math.cos(index * GOLDEN_ANGLE),
    y: 0.39 + 0.01 * Math.sqrt(index) * Math.sin(index * GOLDEN_ANGLE),
}));

export function NoAreasCard(): ReactNode {
    const navigation = useNavigation<AppNavigation>();
    const geometry = useDisplayGeometry();
    return (
        <MessageCard
            illustration={
                <ScreenMap geometry={geometry} height={132} marks={ILLUSTRATION_MARKS} touches={ILLUSTRATION_TOUCHES} />
            }
            title="No blocked areas yet"
            message="Draw over the faulty patch, or let the app find it while your phone rests.">
            <ActionButton icon={SquareDashed} label="Draw area" onPress={() => navigation.navigate('AreaEditor')} />
            <ActionButton
                variant="secondary"
                icon={Radar}
                label="Find ghost touches"
                onPress={() => navigation.navigate('DetectionSetup')}
            />
        </MessageCard>
    );
}
