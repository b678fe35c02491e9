import { type AreaLayout, recoverAreaLayout } from '../domain/areaRecovery';
import type { DisplayGeometry } from '../domain/displayGeometry';
import { selectPortraitGeometry } from '../domain/reprojection';
import type { OverlayControl } from '../native/OverlayControl';
import { readAreas, readDisplayGeometry, writeAreaLayout } from '../storage/areaStorage';
import type { LaunchNotice } from './NoticeStore';

/** Reads the saved areas. A missing or damaged value is rebuilt from the native mirror and written back. */
export async function loadAreaLayout(
    overlayControl: OverlayControl,
    currentGeometry: DisplayGeometry,
): Promise<{ layout: AreaLayout; notice: LaunchNotice | null }> {
    const [storedAreas, storedGeometry] = await Promise.all([readAreas(), readDisplayGeometry()]);
    if (storedAreas?.isDamaged === false && storedGeometry?.value) {
        return { layout: { areas: storedAreas.value, displayGeometry: storedGeometry.value }, notice: null };
    }

    const mirror = await overlayControl.getMirroredAreas();
    const displayGeometry =
        storedGeometry?.value ?? mirror?.displayGeometry ?? selectPortraitGeometry(currentGeometry, null);
    const layout = recoverAreaLayout(storedAreas?.value ?? [], displayGeometry, mirror);
    if (storedAreas === null && layout.areas.length === 0) {
        return { layout, notice: null };
    }
    await writeAreaLayout(layout);
    return { layout, notice: mirror === null ? 'areasDamaged' : 'areasRestored' };
}
