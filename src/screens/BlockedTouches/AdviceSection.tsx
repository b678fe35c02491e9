import { useNavigation } from '@react-navigation/native';
import PlugZap from 'lucide-react-native/icons/plug-zap';
import TrendingUp from 'lucide-react-native/icons/trending-up';
import type { ReactNode } from 'react';
import { Row } from '../../components/Row';
import { RowGroup } from '../../components/RowGroup';
import { Section } from '../../components/Section';
import type { AppNavigation } from '../../constants/routes';
import type { WeekSummary } from '../../domain/blockedTouches/weekSummary';
import { formatPercent } from '../../domain/formatting';

export function AdviceSection({ summary }: { summary: WeekSummary }): ReactNode {
    const navigation = useNavigation<AppNavigation>();
    const { isMostlyCharging, isRising, chargingShare } = summary;
    if (!isMostlyCharging && !isRising) {
        return null;
    }
    return (
        <Section title="What this suggests">
            <RowGroup>
                {isMostlyCharging && (
                    <Row
                        icon={PlugZap}
                        tone="warning"
                        title="Most happen while charging"
                        description={`${formatPercent(chargingShare)} of this week’s touches. Try another charger.`}
                        onPress={() => navigation.navigate('Tips', { tipId: 'charger' })}
                    />
                )}
                {isRising && (
                    <Row
                        icon={TrendingUp}
                        tone="accent"
                        title="The fault may be getting worse"
                        description="Run detection again, and back up your phone."
                        onPress={() => navigation.navigate('DetectionSetup')}
                    />
                )}
            </RowGroup>
        </Section>
    );
}
