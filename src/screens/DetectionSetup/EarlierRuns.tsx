import BatteryMedium from 'lucide-react-native/icons/battery-medium';
import CircleSlash from 'lucide-react-native/icons/circle-slash';
import PlugZap from 'lucide-react-native/icons/plug-zap';
import type { ReactNode } from 'react';
import { Row, type RowProps } from '../../components/Row';
import { RowGroup } from '../../components/RowGroup';
import { Section } from '../../components/Section';
import type { DetectionRun } from '../../domain/detection/detectionRun';
import { describeRun } from '../../domain/detection/runLabels';
import { formatTouchCount } from '../../domain/formatting';
import { useRuns } from '../../hooks/useStoreState';

function getRunIcon(run: DetectionRun): Pick<RowProps, 'icon' | 'tone'> {
    if (run.status === 'cancelled') {
        return { icon: CircleSlash };
    }
    return run.wasCharging ? { icon: PlugZap, tone: 'warning' } : { icon: BatteryMedium };
}

export function EarlierRuns({ onOpenRun }: { onOpenRun: (runId: string) => void }): ReactNode {
    const runs = useRuns();
    return (
        runs.length > 0 && (
            <Section title="Earlier runs">
                <RowGroup>
                    {runs.map(run => (
                        <Row
                            key={run.id}
                            {...getRunIcon(run)}
                            title={formatTouchCount(run.touchCount)}
                            description={describeRun(run, new Date())}
                            onPress={() => onOpenRun(run.id)}
                        />
                    ))}
                </RowGroup>
            </Section>
        )
    );
}
