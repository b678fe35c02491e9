import { type ReactNode, useEffect, useState } from 'react';
import { StyleSheet } from 'react-native';
import { AppText } from '../../components/AppText';
import { formatTimer } from '../../domain/formatting';

export function ResumeCountdown({ resumeAtMs }: { resumeAtMs: number }): ReactNode {
    const [nowMs, setNowMs] = useState(Date.now);
    useEffect(() => {
        const timer = setInterval(() => setNowMs(Date.now()), 1000);
        return () => clearInterval(timer);
    }, []);
    return (
        <AppText variant="caption" color="warning" style={styles.countdown}>
            Resumes in {formatTimer(Math.max(0, Math.ceil((resumeAtMs - nowMs) / 1000)))}
        </AppText>
    );
}

const styles = StyleSheet.create({
    countdown: { fontVariant: ['tabular-nums'] },
});
