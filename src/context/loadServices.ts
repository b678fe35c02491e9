import type { DeviceInfo, OverlayControl } from '../native/OverlayControl';
import { assertSupportedSchemaVersion } from '../storage/jsonStorage';
import { readRuns, writeRuns } from '../storage/runStorage';
import { readSettings, writeSettings } from '../storage/settingsStorage';
import { BlockingStore, readBlockingSnapshot } from './BlockingStore';
import { ConfigurationStore } from './ConfigurationStore';
import { loadAreaLayout } from './loadAreaLayout';
import { NoticeStore } from './NoticeStore';
import { RunStore } from './RunStore';
import { WriteQueue } from './WriteQueue';

export interface AppServices {
    overlayControl: OverlayControl;
    deviceInfo: DeviceInfo;
    writeQueue: WriteQueue;
    configurationStore: ConfigurationStore;
    blockingStore: BlockingStore;
    runStore: RunStore;
    noticeStore: NoticeStore;
    /** Discards these services and loads the app again from storage. */
    relaunchApp: () => void;
}

/** Reads everything that the first screen needs, and repairs damaged values. */
export async function loadServices(overlayControl: OverlayControl, relaunchApp: () => void): Promise<AppServices> {
    const [geometry, deviceInfo, blockingSnapshot] = await Promise.all([
        overlayControl.getDisplayGeometry(),
        overlayControl.getDeviceInfo(),
        readBlockingSnapshot(overlayControl),
        assertSupportedSchemaVersion(),
    ]);
    const [{ layout, notice: areaNotice }, settings, runs] = await Promise.all([
        loadAreaLayout(overlayControl, geometry),
        readSettings(),
        readRuns(),
    ]);

    const noticeStore = new NoticeStore({ notices: areaNotice === null ? [] : [areaNotice] });
    if (settings.isDamaged) {
        await writeSettings(settings.value);
        noticeStore.addNotice('settingsDamaged');
    }
    if (runs.isDamaged) {
        await writeRuns(runs.value);
        noticeStore.addNotice('runsDamaged');
    }

    const writeQueue = new WriteQueue();
    const runStore = new RunStore(writeQueue, runs.value);
    void runStore.cleanUpStorage();
    return {
        overlayControl,
        deviceInfo,
        writeQueue,
        configurationStore: new ConfigurationStore(overlayControl, writeQueue, layout, settings.value, geometry),
        blockingStore: new BlockingStore(overlayControl, blockingSnapshot),
        runStore,
        noticeStore,
        relaunchApp,
    };
}
