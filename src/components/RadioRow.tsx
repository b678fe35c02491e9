import Circle from 'lucide-react-native/icons/circle';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import type { ReactNode } from 'react';
import { usePalette } from '../theme/ThemeProvider';
import { Row } from './Row';

interface Props {
    title: string;
    isChecked: boolean;
    onPress: () => void;
}

export function RadioRow({ title, isChecked, onPress }: Props): ReactNode {
    const palette = usePalette();
    const Icon = isChecked ? CircleCheck : Circle;
    return (
        <Row
            role="radio"
            aria-checked={isChecked}
            title={title}
            onPress={onPress}
            indicator={<Icon color={isChecked ? palette.accent : palette.secondaryText} size={20} />}
        />
    );
}
