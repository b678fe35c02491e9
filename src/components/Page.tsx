import ArrowLeft from 'lucide-react-native/icons/arrow-left';
import type { ReactNode } from 'react';
import { ScrollView, StyleSheet, useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { MAX_CONTENT_WIDTH, MAX_CONTROL_FONT_SCALE, SPACE } from '../theme/metrics';
import { usePalette } from '../theme/ThemeProvider';
import { AppText } from './AppText';
import { EntryAnimation } from './EntryAnimation';
import { HeaderButton } from './HeaderButton';

/** Extra scroll range as a share of the window height, so that any control can be moved out from under an area. */
const OVERSCROLL_SHARE = 0.3;

interface Props {
    /** Without a title the page has no header. */
    title?: string;
    subtitle?: string;
    onBack?: () => void;
    headerAction?: ReactNode;
    children: ReactNode;
}

/** A scrolling screen. The header scrolls with the content, so nothing is fixed to one spot. */
export function Page({ title, subtitle, onBack, headerAction, children }: Props): ReactNode {
    const palette = usePalette();
    const insets = useSafeAreaInsets();
    const { height } = useWindowDimensions();
    const safeArea = {
        paddingBottom: insets.bottom,
        paddingLeft: insets.left,
        paddingRight: insets.right,
        paddingTop: insets.top,
    };
    return (
        <View style={[styles.page, safeArea, { backgroundColor: palette.page }]}>
            <ScrollView contentContainerStyle={{ paddingBottom: height * OVERSCROLL_SHARE }}>
                <EntryAnimation style={styles.content}>
                    {title !== undefined && (
                        <View style={[styles.header, onBack && styles.headerWithBack]}>
                            {onBack && <HeaderButton icon={ArrowLeft} label="Back" onPress={onBack} />}
                            <View style={styles.titles}>
                                <AppText variant="title" role="heading" maxFontSizeMultiplier={MAX_CONTROL_FONT_SCALE}>
                                    {title}
                                </AppText>
                                {subtitle !== undefined && (
                                    <AppText
                                        variant="caption"
                                        color="secondaryText"
                                        maxFontSizeMultiplier={MAX_CONTROL_FONT_SCALE}>
                                        {subtitle}
                                    </AppText>
                                )}
                            </View>
                            {headerAction}
                        </View>
                    )}
                    {children}
                </EntryAnimation>
            </ScrollView>
        </View>
    );
}

const styles = StyleSheet.create({
    page: { flex: 1 },
    content: {
        alignSelf: 'center',
        gap: SPACE.md,
        maxWidth: MAX_CONTENT_WIDTH,
        paddingHorizontal: SPACE.lg,
        width: '100%',
    },
    header: {
        alignItems: 'center',
        flexDirection: 'row',
        gap: SPACE.xs,
        marginBottom: -SPACE.sm,
        minHeight: 64,
        paddingVertical: SPACE.sm,
    },
    headerWithBack: { marginLeft: -SPACE.md },
    titles: { flex: 1 },
});
