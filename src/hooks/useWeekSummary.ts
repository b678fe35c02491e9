import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useMemo, useState } from 'react';
import { useServices } from '../context/ServicesContext';
import type { BlockedTouchCount } from '../domain/blockedTouches/blockedTouchCount';
import { summarizeWeek, type WeekSummary } from '../domain/blockedTouches/weekSummary';
import { getEpochDay } from '../domain/calendar';
import { useForegroundEffect } from './useForegroundEffect';

/** The native side sends no event per touch, so a visible screen polls. Timers stop in the background. */
const POLL_INTERVAL_MS = 5000;

interface CountsState {
    status: 'loading' | 'failed' | 'ready';
    counts: readonly BlockedTouchCount[];
    today: number;
}

interface WeekSummaryResult {
    status: CountsState['status'];
    /** All zeros unless `status` is 'ready'. */
    summary: WeekSummary;
    reloadSummary: () => Promise<void>;
}

export function useWeekSummary(): WeekSummaryResult {
    const { overlayControl } = useServices();
    const [state, setState] = useState<CountsState>({ status: 'loading', counts: [], today: getEpochDay(new Date()) });

    const reloadSummary = useCallback(async () => {
        const today = getEpochDay(new Date());
        const nextState = await overlayControl.getBlockedTouchCounts().then(
            (counts): CountsState => ({ status: 'ready', counts, today }),
            (): CountsState => ({ status: 'failed', counts: [], today }),
        );
        // An unchanged poll keeps the previous object, so it causes no render.
        setState(previous => (JSON.stringify(previous) === JSON.stringify(nextState) ? previous : nextState));
    }, [overlayControl]);

    useForegroundEffect(reloadSummary);
    useFocusEffect(
        useCallback(() => {
            void reloadSummary();
            const timer = setInterval(reloadSummary, POLL_INTERVAL_MS);
            return () => clearInterval(timer);
        }, [reloadSummary]),
    );

    const summary = useMemo(() => summarizeWeek(state.counts, state.today), [state]);
    return { status: state.status, summary, reloadSummary };
}
