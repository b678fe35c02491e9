import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { SPACE } from '../theme/metrics';
import { ActionButton, type ActionButtonProps } from './ActionButton';
import { Card } from './Card';
import { Row } from './Row';

interface Props {
    icon: LucideIcon;
    title: string;
    message: string;
    action?: Pick<ActionButtonProps, 'label' | 'onPress' | 'variant' | 'accessibilityLabel'>;
}

/** A problem that stays on the page until it is fixed, with its fix. */
export function NoticeCard({ icon, title, message, action }: Props): ReactNode {
    return (
        <Card borderColor="warning" style={styles.card}>
            <Row
                icon={icon}
                tone="warning"
                title={title}
                description={message}
                actions={action && <ActionButton {...action} isSmall />}
            />
        </Card>
    );
}

const styles = StyleSheet.create({
    card: { paddingHorizontal: 0, paddingVertical: SPACE.xs },
});
