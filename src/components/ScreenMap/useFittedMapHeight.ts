import { useSafeAreaFrame } from 'react-native-safe-area-context';
import { type DisplayGeometry, getDisplaySize } from '../../domain/displayGeometry';

/** Returns the height of a full-screen map: 1:1 when the app fills the display, and scaled to fit otherwise. */
export function useFittedMapHeight(geometry: DisplayGeometry): number {
    const frame = useSafeAreaFrame();
    const { width, height } = getDisplaySize(geometry);
    return Math.min(height, frame.height, (frame.width * height) / width);
}
