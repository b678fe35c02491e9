import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { TouchableRipple } from 'react-native-paper';
import { AppText } from '../../components/AppText';
import { Card } from '../../components/Card';
import { Section } from '../../components/Section';
import { StepControl } from '../../components/StepControl';
import { APPEARANCE_LABELS } from '../../constants/labels';
import { formatPercent } from '../../domain/formatting';
import {
    type Appearance,
    MAX_TINT_OPACITY,
    MIN_TINT_OPACITY,
    SettingsSchema,
    stepTintOpacity,
} from '../../domain/settings';
import { useSetting } from '../../hooks/useStoreState';
import { useUpdateSettings } from '../../hooks/useUpdateSettings';
import { useHaptics } from '../../theme/haptics';
import { MAX_CONTROL_FONT_SCALE, RADII, SPACE } from '../../theme/metrics';
import { LIGHT_PALETTE } from '../../theme/palette';
import { usePalette } from '../../theme/ThemeProvider';
import { AppearancePreview } from './AppearancePreview';

export function AppearanceSection(): ReactNode {
    const palette = usePalette();
    const selectedAppearance = useSetting('appearance');
    const tintOpacity = useSetting('tintOpacity');
    const updateSettings = useUpdateSettings();
    const performHaptic = useHaptics();

    function renderOption(appearance: Appearance): ReactNode {
        const isSelected = appearance === selectedAppearance;
        return (
            <TouchableRipple
                key={appearance}
                borderless
                role="radio"
                aria-checked={isSelected}
                onPress={() => {
                    performHaptic('toggle');
                    updateSettings({ appearance });
                }}
                style={styles.option}>
                <View style={styles.optionContent}>
                    <View style={[styles.ring, isSelected && { borderColor: palette.accent }]}>
                        <View style={styles.preview}>
                            <AppearancePreview appearance={appearance} tintOpacity={tintOpacity} />
                        </View>
                    </View>
                    <AppText
                        variant={isSelected ? 'captionStrong' : 'caption'}
                        color={isSelected ? 'accent' : 'secondaryText'}
                        isCentered
                        maxFontSizeMultiplier={MAX_CONTROL_FONT_SCALE}>
                        {APPEARANCE_LABELS[appearance]}
                    </AppText>
                </View>
            </TouchableRipple>
        );
    }

    return (
        <Section title="How blocked areas look">
            <Card>
                <View role="radiogroup" aria-label="Appearance" style={styles.options}>
                    {SettingsSchema.entries.appearance.options.map(renderOption)}
                </View>
                {selectedAppearance === 'tint' && (
                    <View style={styles.strength}>
                        <AppText variant="rowTitle">Tint strength</AppText>
                        <StepControl
                            name="tint strength"
                            valueText={formatPercent(tintOpacity)}
                            canDecrease={tintOpacity > MIN_TINT_OPACITY}
                            canIncrease={tintOpacity < MAX_TINT_OPACITY}
                            onStep={direction =>
                                updateSettings({ tintOpacity: stepTintOpacity(tintOpacity, direction) })
                            }
                        />
                    </View>
                )}
            </Card>
        </Section>
    );
}

const styles = StyleSheet.create({
    options: { flexDirection: 'row', margin: -SPACE.xs },
    option: { borderRadius: RADII.control, flex: 1 },
    optionContent: { gap: SPACE.xs, paddingBottom: SPACE.xs },
    ring: { borderColor: 'transparent', borderRadius: RADII.card, borderWidth: 2, padding: 2 },
    preview: { backgroundColor: LIGHT_PALETTE.raised, borderRadius: RADII.control, overflow: 'hidden' },
    strength: {
        alignItems: 'center',
        flexDirection: 'row',
        flexWrap: 'wrap',
        gap: SPACE.sm,
        justifyContent: 'space-between',
    },
});
