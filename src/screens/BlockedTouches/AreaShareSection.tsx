import type { ReactNode } from 'react';
import { Card } from '../../components/Card';
import { MeterBar } from '../../components/MeterBar';
import { Section } from '../../components/Section';
import type { WeekSummary } from '../../domain/blockedTouches/weekSummary';
import { formatCount } from '../../domain/formatting';
import { useAreas } from '../../hooks/useStoreState';

export function AreaShareSection({ summary: { weekCount, weekCountsByArea } }: { summary: WeekSummary }): ReactNode {
    const areaTotals = useAreas()
        .map(({ id, name }) => ({ id, name, count: weekCountsByArea.get(id) ?? 0 }))
        .sort((first, second) => second.count - first.count);
    const deletedAreaCount = areaTotals.reduce((remainder, { count }) => remainder - count, weekCount);
    const totals =
        deletedAreaCount > 0
            ? [...areaTotals, { id: 'deleted', name: 'Deleted areas', count: deletedAreaCount }]
            : areaTotals;
    return (
        <Section title="By area">
            <Card>
                {totals.map(({ id, name, count }) => (
                    <MeterBar key={id} label={name} valueText={formatCount(count)} share={count / weekCount} />
                ))}
            </Card>
        </Section>
    );
}
