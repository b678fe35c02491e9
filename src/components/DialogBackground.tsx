import { createContext, type ReactNode, useContext, useEffect, useState } from 'react';
import { StyleSheet, View } from 'react-native';

type UpdateCount = (getNextCount: (count: number) => number) => void;

const OpenDialogCountContext = createContext<UpdateCount>(() => {});

/** Hides the screens from TalkBack while the caller is mounted. */
export function useHiddenBackground(): void {
    const updateOpenDialogCount = useContext(OpenDialogCountContext);
    useEffect(() => {
        updateOpenDialogCount(count => count + 1);
        return () => updateOpenDialogCount(count => count - 1);
    }, [updateOpenDialogCount]);
}

/** Wraps the screens. Paper's dialog is a view in the same window, and its modal flag applies to iOS only. */
export function DialogBackground({ children }: { children: ReactNode }): ReactNode {
    const [openDialogCount, setOpenDialogCount] = useState(0);
    return (
        <OpenDialogCountContext value={setOpenDialogCount}>
            <View
                collapsable={false}
                importantForAccessibility={openDialogCount > 0 ? 'no-hide-descendants' : 'auto'}
                style={styles.background}>
                {children}
            </View>
        </OpenDialogCountContext>
    );
}

const styles = StyleSheet.create({
    background: { flex: 1 },
});
