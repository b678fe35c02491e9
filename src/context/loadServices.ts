import type { DeviceInfo, OverlayControl } from '../native/OverlayControl';
import { writeAreaLayout } from '../storage/areaStorage';
import { assertSupportedSchemaVersion } from '../storage/jsonStorage';
import { readRuns, writeRuns } from '../storage/runStorage';
import { readSettings, writeSettings } from '../storage/settingsStorage';
import { BlockingStore, readBlockingSnapshot } from './BlockingStore';
import { ConfigurationStore } from './ConfigurationStore';
import { loadAreaLayout } from './loadAreaLayout';
import { type DataNotice, NoticeStore } from './NoticeStore';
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

    const writeQueue = new WriteQueue();
    const noticeStore = new NoticeStore({ notices: [] });
    function repairValue(notice: DataNotice, writeValue: () => Promise<void>): void {
        noticeStore.addNotice(notice);
        // A full disk must not prevent the launch. The damaged text then stays, and the next launch repairs it.
        void writeQueue.tryWrite(writeValue);
    }

    const runStore = new RunStore(writeQueue, runs.value);
    if (areaNotice !== null) {
        repairValue(areaNotice, () => writeAreaLayout(layout));
    }
    if (settings.isDamaged) {
        repairValue('settingsDamaged', () => writeSettings(settings.value));
    }
    if (runs.isDamaged) {
        repairValue('runsDamaged', () => writeRuns(runs.value));
    } else {
        void runStore.cleanUpStorage();
    }
    return {
        overlayControl,
        deviceInfo,
        writeQueue,
        configurationStore: new ConfigurationStore(
            overlayControl,
            writeQueue,
            noticeStore,
            layout,
            settings.value,
            geometry,
        ),
        blockingStore: new BlockingStore(overlayControl, blockingSnapshot),
        runStore,
        noticeStore,
        relaunchApp,
    };
}
