import type { LucideIcon } from 'lucide-react-native';
import { type ReactNode, useState } from 'react';
import { View } from 'react-native';
import { AppDialog } from '../../components/AppDialog';
import { RadioRow } from '../../components/RadioRow';
import { Row } from '../../components/Row';
import { RowGroup } from '../../components/RowGroup';

interface Props<Value> {
    icon: LucideIcon;
    title: string;
    message?: string;
    choices: readonly { value: Value; label: string }[];
    selectedValue: Value;
    onSelect: (value: Value) => void;
}

/** Shows the selected choice, and opens a dialog with all of them. */
export function ChoiceRow<Value>({ icon, title, message, choices, selectedValue, onSelect }: Props<Value>): ReactNode {
    const [isOpen, setIsOpen] = useState(false);
    const selectedLabel = choices.find(choice => choice.value === selectedValue)?.label;
    return (
        <>
            <Row icon={icon} title={title} description={selectedLabel} onPress={() => setIsOpen(true)} />
            {isOpen && (
                <AppDialog icon={icon} title={title} message={message} onDismiss={() => setIsOpen(false)}>
                    <View role="radiogroup" aria-label={title}>
                        <RowGroup>
                            {choices.map(({ value, label }) => (
                                <RadioRow
                                    key={label}
                                    title={label}
                                    isChecked={value === selectedValue}
                                    onPress={() => {
                                        setIsOpen(false);
                                        onSelect(value);
                                    }}
                                />
                            ))}
                        </RowGroup>
                    </View>
                </AppDialog>
            )}
        </>
    );
}
