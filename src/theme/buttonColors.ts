import type { Palette } from './palette';

export type ButtonEmphasis = 'primary' | 'secondary' | 'quiet' | 'danger';

interface ButtonColors {
    backgroundColor: string;
    borderColor: string;
    labelColor: string;
}

export function getButtonColors(palette: Palette, variant: ButtonEmphasis): ButtonColors {
    switch (variant) {
        case 'primary':
            return { backgroundColor: palette.accent, borderColor: palette.accent, labelColor: palette.onAccent };
        case 'secondary':
            return { backgroundColor: palette.raised, borderColor: palette.border, labelColor: palette.text };
        case 'quiet':
            return { backgroundColor: 'transparent', borderColor: 'transparent', labelColor: palette.secondaryText };
        case 'danger':
            return { backgroundColor: palette.danger, borderColor: palette.danger, labelColor: palette.onAccent };
    }
}
