import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { TouchableRipple } from 'react-native-paper';
import { MIN_TOUCH_TARGET, RADII } from '../theme/metrics';
import { usePalette } from '../theme/ThemeProvider';

interface Props {
    icon: LucideIcon;
    label: string;
    isFramed?: boolean;
    onPress: () => void;
}

export function HeaderButton({ icon: Icon, label, isFramed, onPress }: Props): ReactNode {
    const palette = usePalette();
    const frameColors = { backgroundColor: palette.card, borderColor: palette.border };
    return (
        <TouchableRipple
            borderless
            role="button"
            aria-label={label}
            onPress={onPress}
            style={[styles.button, isFramed && [styles.framed, frameColors]]}>
            <Icon color={palette.text} size={20} />
        </TouchableRipple>
    );
}

const styles = StyleSheet.create({
    button: {
        alignItems: 'center',
        borderRadius: RADII.control,
        height: MIN_TOUCH_TARGET,
        justifyContent: 'center',
        width: MIN_TOUCH_TARGET,
    },
    framed: { borderWidth: 1 },
});
