import { DARK_PALETTE, LIGHT_PALETTE, TINT_OPACITY } from '../../src/theme/palette';

const MIN_CONTRAST = 4.5;

function parseColor(color) {
    return [1, 3, 5].map(index => parseInt(color.slice(index, index + 2), 16) / 255);
}

function getLuminance(channels) {
    const [red, green, blue] = channels.map(value =>
        value <= 0.04045 ? value / 12.92 : ((value + 0.055) / 1.055) ** 2.4,
    );
    return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

function getContrast(first, second) {
    const luminances = [getLuminance(first), getLuminance(second)];
    return (Math.max(...luminances) + 0.05) / (Math.min(...luminances) + 0.05);
}

describe.each([
    ['light', LIGHT_PALETTE],
    ['dark', DARK_PALETTE],
])('the %s palette', (_name, palette) => {
    const textPairs = ['text', 'secondaryText', 'accent', 'success', 'warning', 'danger'].flatMap(text =>
        ['page', 'card', 'raised'].map(surface => [text, surface]),
    );
    const filledPairs = ['accent', 'warning', 'danger'].map(fill => ['onAccent', fill]);

    test.each([...textPairs, ...filledPairs, ['page', 'text']])('%s on %s has a contrast of 4.5', (text, surface) => {
        expect(getContrast(parseColor(palette[text]), parseColor(palette[surface]))).toBeGreaterThanOrEqual(
            MIN_CONTRAST,
        );
    });

    test.each(['accent', 'success', 'warning', 'danger'])('%s on its tint has a contrast of 4.5', tone => {
        const toneChannels = parseColor(palette[tone]);
        const tintChannels = parseColor(palette.card).map(
            (value, index) => value * (1 - TINT_OPACITY) + toneChannels[index] * TINT_OPACITY,
        );

        expect(getContrast(toneChannels, tintChannels)).toBeGreaterThanOrEqual(MIN_CONTRAST);
    });
});
