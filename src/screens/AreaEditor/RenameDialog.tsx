import Pencil from 'lucide-react-native/icons/pencil';
import { type ReactNode, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { TextInput } from 'react-native-paper';
import * as v from 'valibot';
import { AppDialog } from '../../components/AppDialog';
import { AppText } from '../../components/AppText';
import { AreaNameSchema, MAX_AREA_NAME_LENGTH } from '../../domain/blockArea';
import { useHaptics } from '../../theme/haptics';
import { RADII, SPACE } from '../../theme/metrics';

interface Props {
    initialName: string;
    onRename: (name: string) => void;
    onDismiss: () => void;
}

export function RenameDialog({ initialName, onRename, onDismiss }: Props): ReactNode {
    const performHaptic = useHaptics();
    const [text, setText] = useState(initialName);
    const [wasSubmitted, setWasSubmitted] = useState(false);
    const result = v.safeParse(AreaNameSchema, text);
    // A field that was just cleared to type another name is not an error yet.
    const errorMessage = wasSubmitted || text.trim() !== '' ? result.issues?.[0].message : undefined;

    function submitName(): void {
        if (result.success) {
            onRename(result.output);
        } else {
            setWasSubmitted(true);
            performHaptic('refusal');
        }
    }

    return (
        <AppDialog
            icon={Pencil}
            title="Rename area"
            onDismiss={onDismiss}
            confirmation={{ label: 'Save name', onPress: submitName }}>
            <View style={styles.field}>
                <TextInput
                    autoFocus
                    selectTextOnFocus
                    mode="outlined"
                    label="Name"
                    accessibilityLabel="Name"
                    autoCapitalize="sentences"
                    returnKeyType="done"
                    submitBehavior="submit"
                    value={text}
                    error={errorMessage !== undefined}
                    outlineStyle={styles.outline}
                    onChangeText={setText}
                    onSubmitEditing={submitName}
                />
                <View accessible aria-live="polite">
                    <AppText variant="caption" color={errorMessage ? 'danger' : 'secondaryText'}>
                        {errorMessage ?? `Up to ${MAX_AREA_NAME_LENGTH} characters.`}
                    </AppText>
                </View>
            </View>
        </AppDialog>
    );
}

const styles = StyleSheet.create({
    field: { gap: SPACE.sm },
    outline: { borderRadius: RADII.control },
});
