import type { LucideIcon } from 'lucide-react-native';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactNode } from 'react';
import { type AccessibilityProps, StyleSheet, View } from 'react-native';
import { TouchableRipple } from 'react-native-paper';
import { SPACE } from '../theme/metrics';
import type { Tone } from '../theme/palette';
import { usePalette } from '../theme/ThemeProvider';
import { AppText } from './AppText';
import { IconSquare } from './IconSquare';
import { useCompactLayout, useHasRoomForIcons } from './useCompactLayout';

export interface RowProps extends AccessibilityProps {
    icon?: LucideIcon | number;
    tone?: Tone;
    title: string;
    description?: string;
    /** A narrow mark at the end of the row. A pressable row has a chevron by default. */
    indicator?: ReactNode;
    /** Buttons or a badge at the end of the row; they move under the text in a compact layout. */
    actions?: ReactNode;
    onPress?: () => void;
}

export function Row(props: RowProps): ReactNode {
    const { icon, tone, title, description, indicator, actions, onPress, ...accessibilityProps } = props;
    const palette = usePalette();
    const isCompact = useCompactLayout();
    const hasRoomForIcons = useHasRoomForIcons();
    const actionBar = actions ? <View style={[styles.actions, isCompact && styles.below]}>{actions}</View> : null;
    const content = (
        <View style={[styles.row, isCompact && actionBar !== null && styles.stackedRow]}>
            {icon !== undefined && (hasRoomForIcons || typeof icon === 'number') && (
                <IconSquare icon={icon} tone={tone} />
            )}
            <View style={styles.text}>
                <View accessible={onPress === undefined} style={styles.lines}>
                    <AppText variant="rowTitle" color={tone === 'danger' ? 'danger' : 'text'}>
                        {title}
                    </AppText>
                    {description !== undefined && (
                        <AppText variant="caption" color="secondaryText">
                            {description}
                        </AppText>
                    )}
                </View>
                {isCompact && actionBar}
            </View>
            {!isCompact && actionBar}
            {indicator ?? (onPress && <ChevronRight color={palette.secondaryText} size={18} />)}
        </View>
    );
    return onPress ? (
        <TouchableRipple role="button" onPress={onPress} {...accessibilityProps}>
            {content}
        </TouchableRipple>
    ) : (
        content
    );
}

const styles = StyleSheet.create({
    row: {
        alignItems: 'center',
        flexDirection: 'row',
        gap: SPACE.md,
        minHeight: 56,
        paddingHorizontal: SPACE.lg,
        paddingVertical: SPACE.md,
    },
    stackedRow: { alignItems: 'flex-start' },
    text: { flex: 1 },
    lines: { gap: 1 },
    actions: { alignItems: 'center', flexDirection: 'row', gap: SPACE.xs },
    below: { flexWrap: 'wrap', marginTop: SPACE.sm },
});
