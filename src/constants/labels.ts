import type { Appearance } from '../domain/settings';

export const APPEARANCE_LABELS: Record<Appearance, string> = {
    invisible: 'Invisible',
    tint: 'Tint',
    outline: 'Outline',
};
