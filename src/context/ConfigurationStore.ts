import * as v from 'valibot';
import { findLimitViolation } from '../domain/areaLimits';
import { type AreaLayout, type BlockArea, BlockAreaSchema } from '../domain/blockArea';
import type { DisplayGeometry } from '../domain/displayGeometry';
import { CodedError } from '../domain/errors';
import { isSameGeometry, isSamePanel, reprojectRects, selectPortraitGeometry } from '../domain/reprojection';
import { getServiceSettings, type Settings, SettingsSchema } from '../domain/settings';
import type { OverlayControl } from '../native/OverlayControl';
import { writeAreaLayout } from '../storage/areaStorage';
import { writeSettings } from '../storage/settingsStorage';
import type { NoticeStore } from './NoticeStore';
import { ObservableStore } from './ObservableStore';
import type { WriteQueue } from './WriteQueue';

interface ProjectedLayout extends AreaLayout {
    /** The areas belong to a panel other than the current one, as on a foldable. */
    isOtherPanel: boolean;
}

interface ConfigurationState extends ProjectedLayout {
    settings: Settings;
}

/** The stored layout stays as it is until the next save, so switching the navigation mode and back is lossless. */
function projectLayout(stored: AreaLayout, currentGeometry: DisplayGeometry): ProjectedLayout {
    const storedGeometry = stored.areas.length > 0 ? stored.displayGeometry : null;
    const displayGeometry = selectPortraitGeometry(currentGeometry, storedGeometry);
    return {
        areas: reprojectRects(stored.areas, stored.displayGeometry, displayGeometry),
        displayGeometry,
        isOtherPanel: !isSamePanel(currentGeometry, displayGeometry),
    };
}

/** Owns the areas and settings, and keeps AsyncStorage and the native mirror equal. */
export class ConfigurationStore extends ObservableStore<ConfigurationState> {
    private pendingPatches: Partial<Settings>[] = [];

    constructor(
        private readonly overlayControl: OverlayControl,
        private readonly writeQueue: WriteQueue,
        private readonly noticeStore: NoticeStore,
        private storedLayout: AreaLayout,
        private storedSettings: Settings,
        private currentGeometry: DisplayGeometry,
    ) {
        super({ ...projectLayout(storedLayout, currentGeometry), settings: storedSettings });
    }

    /** `getNextAreas` receives the areas after all earlier writes, in the state's `displayGeometry`. */
    updateAreas(getNextAreas: (areas: readonly BlockArea[]) => readonly BlockArea[]): Promise<void> {
        return this.writeQueue.enqueueWrite(async () => {
            const { areas: previousAreas, displayGeometry } = this.getState();
            const areas = v.parse(v.array(BlockAreaSchema), getNextAreas(previousAreas));
            const violation = findLimitViolation(areas);
            if (violation !== null) {
                throw new CodedError(violation, `The ${areas.length} areas violate the limit ${violation}`);
            }
            const layout = { areas, displayGeometry };
            await this.commitValue(
                this.storedLayout,
                layout,
                writeAreaLayout,
                () => this.sendAreas(layout, this.storedSettings),
                () => {
                    this.storedLayout = layout;
                    this.updateState(projectLayout(layout, this.currentGeometry));
                },
            );
        });
    }

    /** The state shows `patch` at once and reverts when the write or the bridge fails. */
    async updateSettings(patch: Partial<Settings>): Promise<void> {
        this.setPendingPatches([...this.pendingPatches, patch]);
        try {
            await this.writeQueue.enqueueWrite(() => this.commitSettings(patch));
        } finally {
            this.setPendingPatches(this.pendingPatches.filter(pendingPatch => pendingPatch !== patch));
        }
    }

    /** Repairs the native mirror when the process died between the two writes of a save. */
    resendConfiguration(): Promise<void> {
        return this.writeQueue.enqueueWrite(async () => {
            await this.overlayControl.applySettings(getServiceSettings(this.storedSettings));
            await this.sendAreas(this.storedLayout, this.storedSettings);
        });
    }

    async refreshGeometry(): Promise<void> {
        const geometry = await this.overlayControl.getDisplayGeometry();
        // A waiting save holds fractions of the current geometry.
        await this.writeQueue.waitUntilIdle();
        if (!isSameGeometry(geometry, this.currentGeometry)) {
            this.currentGeometry = geometry;
            this.updateState(projectLayout(this.storedLayout, geometry));
        }
    }

    private async commitSettings(patch: Partial<Settings>): Promise<void> {
        const settings = v.parse(SettingsSchema, { ...this.storedSettings, ...patch });
        await this.commitValue(
            this.storedSettings,
            settings,
            writeSettings,
            () => this.sendSettings(settings, patch),
            () => {
                this.storedSettings = settings;
            },
        );
    }

    /** Writes AsyncStorage, then calls the bridge, and restores `previous` when the bridge rejects. */
    private async commitValue<Value>(
        previous: Value,
        next: Value,
        writeValue: (value: Value) => Promise<void>,
        callBridge: () => Promise<void>,
        publishValue: () => void,
    ): Promise<void> {
        await writeValue(next);
        try {
            await callBridge();
        } catch (error) {
            await writeValue(previous).catch(() => {
                // The next launch would apply `next`, so the state must not claim that it was discarded.
                publishValue();
                this.noticeStore.addNotice('resendFailed');
            });
            throw error;
        }
        publishValue();
    }

    /** Makes only the bridge calls that `patch` affects. */
    private async sendSettings(settings: Settings, patch: Partial<Settings>): Promise<void> {
        const serviceSettings = getServiceSettings(settings);
        if ('appearance' in patch || 'tintOpacity' in patch) {
            await this.sendAreas(this.storedLayout, settings);
        }
        if (Object.keys(patch).some(name => name in serviceSettings)) {
            await this.overlayControl.applySettings(serviceSettings);
        }
    }

    private setPendingPatches(patches: Partial<Settings>[]): void {
        this.pendingPatches = patches;
        this.updateState({ settings: Object.assign({}, this.storedSettings, ...patches) });
    }

    private sendAreas({ areas, displayGeometry }: AreaLayout, { appearance, tintOpacity }: Settings): Promise<void> {
        return this.overlayControl.applyAreas(areas, appearance, tintOpacity, displayGeometry);
    }
}
