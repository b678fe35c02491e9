import type { ReactNode } from 'react';
import { RowGroup } from '../../components/RowGroup';
import { Section } from '../../components/Section';
import { SwitchRow } from '../../components/SwitchRow';
import { MAX_AREA_COUNT } from '../../domain/areaLimits';
import { describeRect } from '../../domain/areaNames';
import type { BlockArea } from '../../domain/blockArea';
import { getUsableRect } from '../../domain/displayGeometry';
import { formatCount } from '../../domain/formatting';
import { useErrorReporter } from '../../hooks/useErrorReporter';
import { useAreas, useDisplayGeometry } from '../../hooks/useStoreState';
import { useUpdateAreas } from '../../hooks/useUpdateAreas';
import { useWeekSummary } from '../../hooks/useWeekSummary';
import { MapCard } from './MapCard';

const SOURCE_LABELS: Record<BlockArea['source'], string> = { manual: 'Drawn', detected: 'Detected' };

/** The map with today's count, and a switch for each area. */
export function AreaOverview(): ReactNode {
    const areas = useAreas();
    const geometry = useDisplayGeometry();
    const { status, summary } = useWeekSummary();
    const updateAreas = useUpdateAreas();
    const reportError = useErrorReporter();

    function setAreaEnabled(areaId: string, enabled: boolean): void {
        const updatedAt = new Date().toISOString();
        updateAreas(current =>
            current.map(area => (area.id === areaId ? { ...area, enabled, updatedAt } : area)),
        ).catch(reportError);
    }

    function describeArea({ id, source, enabled }: BlockArea): string {
        if (!enabled) {
            return `${SOURCE_LABELS[source]} · Disabled`;
        }
        const todayCount = summary.todayCountsByArea.get(id) ?? 0;
        return status === 'ready'
            ? `${SOURCE_LABELS[source]} · ${formatCount(todayCount)} today`
            : SOURCE_LABELS[source];
    }

    return (
        <>
            <MapCard summary={summary} hasCounts={status === 'ready'} />
            <Section title={`Areas · ${areas.length} of ${MAX_AREA_COUNT}`}>
                <RowGroup>
                    {areas.map((area, index) => (
                        <SwitchRow
                            key={area.id}
                            icon={index + 1}
                            tone={area.enabled ? 'accent' : 'neutral'}
                            title={area.name}
                            description={describeArea(area)}
                            accessibilityHint={describeRect(area, getUsableRect(geometry))}
                            isChecked={area.enabled}
                            onChange={enabled => setAreaEnabled(area.id, enabled)}
                        />
                    ))}
                </RowGroup>
            </Section>
        </>
    );
}
