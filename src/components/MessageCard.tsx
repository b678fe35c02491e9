import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { SPACE } from '../theme/metrics';
import { AppText } from './AppText';
import { Card } from './Card';

export interface MessageCardProps {
    illustration: ReactNode;
    title: string;
    message: string;
    /** The buttons that say what to do next. */
    children?: ReactNode;
}

/** An empty or failed state. */
export function MessageCard({ illustration, title, message, children }: MessageCardProps): ReactNode {
    return (
        <Card style={styles.card}>
            <View style={styles.illustration}>{illustration}</View>
            <View style={styles.text}>
                <AppText variant="heading" role="heading" isCentered>
                    {title}
                </AppText>
                <AppText color="secondaryText" isCentered>
                    {message}
                </AppText>
            </View>
            {children && <View style={styles.buttons}>{children}</View>}
        </Card>
    );
}

const styles = StyleSheet.create({
    card: { padding: SPACE.xl },
    illustration: { alignItems: 'center' },
    text: { gap: SPACE.xs },
    buttons: { gap: SPACE.sm, marginTop: SPACE.xs },
});
