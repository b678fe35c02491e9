import { useNavigation } from '@react-navigation/native';
import Droplets from 'lucide-react-native/icons/droplets';
import PlugZap from 'lucide-react-native/icons/plug-zap';
import type { ReactNode } from 'react';
import { Row } from '../../components/Row';
import { RowGroup } from '../../components/RowGroup';
import type { AppNavigation } from '../../constants/routes';
import { type ChargerComparison, findChargerEffect } from '../../domain/detection/chargerComparison';
import type { DetectionRun } from '../../domain/detection/detectionRun';
import { formatCount } from '../../domain/formatting';
import { useRuns } from '../../hooks/useStoreState';

function formatRate(rate: number): string {
    return rate < 10 ? String(Math.round(rate * 10) / 10) : formatCount(Math.round(rate));
}

function getChargerTexts(run: DetectionRun, effect: ChargerComparison | null): { title: string; description: string } {
    if (effect !== null) {
        const rates = `${formatRate(effect.chargingRate)} touches a minute, against ${formatRate(effect.batteryRate)} on battery`;
        return { title: 'Much worse while charging', description: `${rates}. Try another charger.` };
    }
    return {
        title: 'Check the charger first',
        description: run.wasCharging
            ? 'The phone was charging. Unplug it and run again.'
            : 'A cheap or worn one can set off the whole screen.',
    };
}

/**
 * Links to the tips that fit `run`: the charger when it makes a difference, and also moisture for scattered touches.
 */
export function ResultAdvice({ run, isScattered = false }: { run: DetectionRun; isScattered?: boolean }): ReactNode {
    const navigation = useNavigation<AppNavigation>();
    const chargerEffect = findChargerEffect(run, useRuns());
    return (
        (chargerEffect !== null || isScattered) && (
            <RowGroup>
                <Row
                    icon={PlugZap}
                    tone="warning"
                    {...getChargerTexts(run, chargerEffect)}
                    onPress={() => navigation.navigate('Tips', { tipId: 'charger' })}
                />
                {isScattered && (
                    <Row
                        icon={Droplets}
                        tone="accent"
                        title="Dry the screen"
                        description="Water, sweat and grease act like fingers."
                        onPress={() => navigation.navigate('Tips', { tipId: 'moisture' })}
                    />
                )}
            </RowGroup>
        )
    );
}
