import type { LucideIcon } from 'lucide-react-native';
import { type ReactNode, useEffect, useState } from 'react';
import { Keyboard, ScrollView, StyleSheet, useWindowDimensions, View } from 'react-native';
import { Dialog, Portal } from 'react-native-paper';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { FLOATING_SHADOW, RADII, SPACE } from '../theme/metrics';
import type { Tone } from '../theme/palette';
import { usePalette } from '../theme/ThemeProvider';
import type { ActionButtonProps } from './ActionButton';
import { AppText } from './AppText';
import { useHiddenBackground } from './DialogBackground';
import { DoubleTapGuard } from './DoubleTapGuard';
import { EntryAnimation } from './EntryAnimation';
import { IconSquare } from './IconSquare';
import { MultiTouchTextButton } from './MultiTouchTextButton';
import { useHasRoomForIcons } from './useCompactLayout';

/** At normal font size. Two buttons share a row where both fit, which leaves room for the keyboard. */
const MIN_BUTTON_WIDTH = 116;

interface Props {
    icon: LucideIcon;
    tone?: Tone;
    title: string;
    message?: string;
    children?: ReactNode;
    dismissLabel?: string;
    onDismiss: () => void;
    confirmation?: Pick<ActionButtonProps, 'label' | 'onPress'>;
}

/** An edge-to-edge window is not resized for the keyboard, so the dialog moves itself. */
function useKeyboardHeight(): number {
    const [keyboardHeight, setKeyboardHeight] = useState(0);
    useEffect(() => {
        const subscriptions = [
            Keyboard.addListener('keyboardDidShow', event => setKeyboardHeight(event.endCoordinates.height)),
            Keyboard.addListener('keyboardDidHide', () => setKeyboardHeight(0)),
        ];
        return () => subscriptions.forEach(subscription => subscription.remove());
    }, []);
    return keyboardHeight;
}

/** Open while mounted. Back dismisses it; a tap outside does not, since that may be a ghost touch. */
export function AppDialog(props: Props): ReactNode {
    const { icon, tone = 'accent', title, message, children, dismissLabel = 'Cancel', onDismiss, confirmation } = props;
    const palette = usePalette();
    const insets = useSafeAreaInsets();
    const keyboardHeight = useKeyboardHeight();
    const hasRoomForIcons = useHasRoomForIcons();
    const { height, fontScale } = useWindowDimensions();
    const maxHeight = height - insets.top - insets.bottom - keyboardHeight - 2 * SPACE.md;
    const buttonStyle = { flexBasis: MIN_BUTTON_WIDTH * fontScale, flexGrow: 1, flexShrink: 1 };
    useHiddenBackground();
    return (
        <Portal>
            <Dialog
                visible
                dismissable={false}
                dismissableBackButton
                onDismiss={onDismiss}
                style={[styles.dialog, { marginBottom: keyboardHeight }]}>
                <EntryAnimation
                    role="dialog"
                    aria-label={title}
                    style={[styles.frame, { backgroundColor: palette.card, borderColor: palette.border, maxHeight }]}>
                    <ScrollView keyboardShouldPersistTaps="always" contentContainerStyle={styles.content}>
                        <View style={styles.header}>
                            {hasRoomForIcons && <IconSquare icon={icon} tone={tone} size={40} />}
                            <AppText variant="heading" role="heading" style={styles.title}>
                                {title}
                            </AppText>
                        </View>
                        {message !== undefined && <AppText color="secondaryText">{message}</AppText>}
                        {children}
                        <View style={styles.buttons}>
                            <MultiTouchTextButton
                                testID="dialog-dismiss"
                                variant="secondary"
                                label={dismissLabel}
                                onPress={onDismiss}
                                style={buttonStyle}
                            />
                            {confirmation && (
                                <MultiTouchTextButton
                                    {...confirmation}
                                    variant={tone === 'danger' ? 'danger' : 'primary'}
                                    style={buttonStyle}
                                />
                            )}
                        </View>
                    </ScrollView>
                    <DoubleTapGuard />
                </EntryAnimation>
            </Dialog>
        </Portal>
    );
}

const styles = StyleSheet.create({
    dialog: {
        alignSelf: 'center',
        backgroundColor: 'transparent',
        marginHorizontal: 0,
        marginTop: 0,
        maxWidth: 440,
        width: '90%',
    },
    frame: { borderRadius: RADII.card, borderWidth: 1, boxShadow: FLOATING_SHADOW, marginTop: 0 },
    content: { gap: SPACE.md, padding: SPACE.xl },
    header: { alignItems: 'center', flexDirection: 'row', gap: SPACE.md },
    title: { flex: 1 },
    buttons: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACE.sm, marginTop: SPACE.sm },
});
