export interface Palette {
    page: string;
    card: string;
    raised: string;
    border: string;
    strongBorder: string;
    text: string;
    secondaryText: string;
    accent: string;
    onAccent: string;
    success: string;
    warning: string;
    danger: string;
    /** Recorded touches. */
    touch: string;
}

export type ColorRole = keyof Palette;

export type Tone = 'neutral' | 'accent' | 'success' | 'warning' | 'danger';

export const DARK_PALETTE: Palette = {
    page: '#0B0C0E',
    card: '#141518',
    raised: '#1C1E22',
    border: '#272A30',
    strongBorder: '#3A3E46',
    text: '#ECEDEF',
    secondaryText: '#969BA4',
    accent: '#6AA1FA',
    onAccent: '#07111F',
    success: '#4CBB7F',
    warning: '#E2A336',
    danger: '#F06A6E',
    touch: '#FF8A4C',
};

export const LIGHT_PALETTE: Palette = {
    page: '#F5F6F8',
    card: '#FFFFFF',
    raised: '#EEF0F3',
    border: '#E2E5EA',
    strongBorder: '#C5CAD3',
    text: '#111316',
    secondaryText: '#5E636B',
    accent: '#2160E6',
    onAccent: '#FFFFFF',
    success: '#187446',
    warning: '#8F5B06',
    danger: '#C42B31',
    touch: '#E8590C',
};

/** Colors that are the same in both themes. */
export const FIXED_COLORS = { brand: '#2563EB', white: '#FFFFFF', black: '#000000' } as const;

export const TINT_OPACITY = 0.12;

/** `color` is #RRGGBB. */
export function applyOpacity(color: string, opacity: number): string {
    return `${color}${Math.round(opacity * 255)
        .toString(16)
        .padStart(2, '0')}`;
}

export function getToneColors(palette: Palette, tone: Tone): { foreground: string; background: string } {
    return tone === 'neutral'
        ? { foreground: palette.text, background: palette.raised }
        : { foreground: palette[tone], background: applyOpacity(palette[tone], TINT_OPACITY) };
}
