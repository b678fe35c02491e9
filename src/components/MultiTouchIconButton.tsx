import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';
import { usePalette } from '../theme/ThemeProvider';
import { MultiTouchButton, type MultiTouchButtonProps } from './MultiTouchButton';

export interface MultiTouchIconButtonProps extends MultiTouchButtonProps {
    icon: LucideIcon;
}

export function MultiTouchIconButton({ icon: Icon, ...buttonProps }: MultiTouchIconButtonProps): ReactNode {
    const palette = usePalette();
    return (
        <MultiTouchButton {...buttonProps}>
            <Icon color={palette.text} size={20} />
        </MultiTouchButton>
    );
}
