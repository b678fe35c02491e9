import { recoverAreaLayout } from '../domain/areaRecovery';
import type { AreaLayout } from '../domain/blockArea';
import type { DisplayGeometry } from '../domain/displayGeometry';
import { selectPortraitGeometry } from '../domain/reprojection';
import type { OverlayControl } from '../native/OverlayControl';
import { readAreas, readDisplayGeometry } from '../storage/areaStorage';
import type { DataNotice } from './NoticeStore';

/** Reads the saved areas. A missing or damaged value is rebuilt from the native mirror, which `notice` reports. */
export async function loadAreaLayout(
    overlayControl: OverlayControl,
    currentGeometry: DisplayGeometry,
): Promise<{ layout: AreaLayout; notice: DataNotice | null }> {
    const storedGeometry = (await readDisplayGeometry())?.value ?? null;
    const storedAreas = await readAreas(storedGeometry);
    const areAreasIntact = storedAreas?.isDamaged === false;
    if (areAreasIntact && storedGeometry !== null) {
        return { layout: { areas: storedAreas.value, displayGeometry: storedGeometry }, notice: null };
    }

    const mirror = await overlayControl.getMirroredAreas();
    const displayGeometry = storedGeometry ?? mirror?.displayGeometry ?? selectPortraitGeometry(currentGeometry, null);
    // Intact areas lack only their geometry, and the mirror may be one save behind them.
    const layout = recoverAreaLayout(storedAreas?.value ?? [], displayGeometry, areAreasIntact ? null : mirror);
    if (storedAreas === null && layout.areas.length === 0) {
        return { layout, notice: null };
    }
    return { layout, notice: mirror?.areas.length ? 'areasRestored' : 'areasDamaged' };
}
