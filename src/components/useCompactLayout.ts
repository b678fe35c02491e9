import { useWindowDimensions } from 'react-native';

const MIN_REGULAR_WIDTH_DP = 340;
const MIN_WIDTH_WITH_ICONS_DP = 220;

/** True on a narrow screen or with large text, where side-by-side content must stack. */
export function useCompactLayout(): boolean {
    const { width, fontScale } = useWindowDimensions();
    return width / fontScale < MIN_REGULAR_WIDTH_DP;
}

/** False with very large text, where a decorative icon would make words break or be cut off. */
export function useHasRoomForIcons(): boolean {
    const { width, fontScale } = useWindowDimensions();
    return width / fontScale >= MIN_WIDTH_WITH_ICONS_DP;
}
