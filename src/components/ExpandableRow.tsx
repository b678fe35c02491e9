import ChevronDown from 'lucide-react-native/icons/chevron-down';
import ChevronUp from 'lucide-react-native/icons/chevron-up';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { SPACE } from '../theme/metrics';
import { usePalette } from '../theme/ThemeProvider';
import { EntryAnimation } from './EntryAnimation';
import { Row, type RowProps } from './Row';
import { useCompactLayout } from './useCompactLayout';

interface Props extends Pick<RowProps, 'icon' | 'title' | 'description' | 'onPress'> {
    isExpanded: boolean;
    children: ReactNode;
}

export function ExpandableRow({ isExpanded, children, ...rowProps }: Props): ReactNode {
    const palette = usePalette();
    const isCompact = useCompactLayout();
    const Chevron = isExpanded ? ChevronUp : ChevronDown;
    return (
        <View>
            <Row
                {...rowProps}
                tone={isExpanded ? 'accent' : 'neutral'}
                aria-expanded={isExpanded}
                indicator={<Chevron color={palette.secondaryText} size={18} />}
            />
            {isExpanded && (
                <EntryAnimation style={[styles.details, !isCompact && styles.indented]}>{children}</EntryAnimation>
            )}
        </View>
    );
}

const styles = StyleSheet.create({
    details: { gap: SPACE.sm, paddingBottom: SPACE.lg, paddingHorizontal: SPACE.lg },
    indented: { paddingLeft: 60 },
});
