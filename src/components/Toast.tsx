import CircleAlert from 'lucide-react-native/icons/circle-alert';
import Info from 'lucide-react-native/icons/info';
import { createContext, type ReactNode, useCallback, useContext, useEffect, useState } from 'react';
import { AccessibilityInfo, StyleSheet, View } from 'react-native';
import { Portal } from 'react-native-paper';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useHaptics } from '../theme/haptics';
import { MAX_CONTENT_WIDTH, MAX_CONTROL_FONT_SCALE, RADII, SPACE } from '../theme/metrics';
import { usePalette } from '../theme/ThemeProvider';
import { AppText } from './AppText';
import { EntryAnimation } from './EntryAnimation';

const MIN_DURATION_MS = 3500;
const DURATION_PER_CHARACTER_MS = 65;

type ToastKind = 'information' | 'refusal';
type ShowToast = (message: string, kind?: ToastKind) => void;

const ToastContext = createContext<ShowToast>(() => {});
const HideToastContext = createContext<() => void>(() => {});

/** The message is also announced to screen readers, and a refusal gives haptic feedback. */
export function useToast(): ShowToast {
    return useContext(ToastContext);
}

export function useHideToast(): () => void {
    return useContext(HideToastContext);
}

export function ToastProvider({ children }: { children: ReactNode }): ReactNode {
    const palette = usePalette();
    const insets = useSafeAreaInsets();
    const performHaptic = useHaptics();
    const [toast, setToast] = useState<{ message: string; kind: ToastKind } | null>(null);

    const showToast = useCallback<ShowToast>(
        (message, kind = 'information') => {
            setToast({ message, kind });
            AccessibilityInfo.announceForAccessibility(message);
            if (kind === 'refusal') {
                performHaptic('refusal');
            }
        },
        [performHaptic],
    );

    const hideToast = useCallback(() => setToast(null), []);

    useEffect(() => {
        if (toast === null) {
            return undefined;
        }
        const durationMs = Math.max(MIN_DURATION_MS, toast.message.length * DURATION_PER_CHARACTER_MS);
        const timer = setTimeout(hideToast, durationMs);
        return () => clearTimeout(timer);
    }, [hideToast, toast]);

    const Icon = toast?.kind === 'refusal' ? CircleAlert : Info;
    return (
        <ToastContext value={showToast}>
            <HideToastContext value={hideToast}>{children}</HideToastContext>
            {toast && (
                <Portal key={toast.message}>
                    <View style={[styles.anchor, { bottom: insets.bottom + SPACE.lg }]}>
                        <EntryAnimation role="alert" style={[styles.toast, { backgroundColor: palette.text }]}>
                            <Icon color={palette.page} size={18} />
                            <AppText
                                variant="rowTitle"
                                color="page"
                                maxFontSizeMultiplier={MAX_CONTROL_FONT_SCALE}
                                style={styles.message}>
                                {toast.message}
                            </AppText>
                        </EntryAnimation>
                    </View>
                </Portal>
            )}
        </ToastContext>
    );
}

const styles = StyleSheet.create({
    anchor: { alignItems: 'center', left: SPACE.lg, pointerEvents: 'none', position: 'absolute', right: SPACE.lg },
    toast: {
        alignItems: 'center',
        borderRadius: RADII.control,
        flexDirection: 'row',
        gap: SPACE.md,
        maxWidth: MAX_CONTENT_WIDTH,
        paddingHorizontal: SPACE.lg,
        paddingVertical: SPACE.md,
        width: '100%',
    },
    message: { flex: 1 },
});
