import { Children, Fragment, isValidElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { usePalette } from '../theme/ThemeProvider';
import { Card } from './Card';

/** A card whose children are separated by lines. */
export function RowGroup({ children }: { children: ReactNode }): ReactNode {
    const palette = usePalette();
    return (
        <Card style={styles.group}>
            {Children.toArray(children)
                .filter(isValidElement)
                .map((row, index) => (
                    <Fragment key={row.key}>
                        {index > 0 && <View style={[styles.divider, { backgroundColor: palette.border }]} />}
                        {row}
                    </Fragment>
                ))}
        </Card>
    );
}

const styles = StyleSheet.create({
    group: { gap: 0, overflow: 'hidden', padding: 0 },
    divider: { height: 1 },
});
