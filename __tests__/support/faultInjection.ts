import AsyncStorage from '@react-native-async-storage/async-storage';

const STORAGE_WRITE_METHODS = ['setMany', 'removeMany', 'clear'];
const STORAGE_METHODS = [...STORAGE_WRITE_METHODS, 'getItem', 'getAllKeys'];
const BRIDGE_WRITE_METHODS = ['applyAreas', 'applySettings', 'clearData'];
const BRIDGE_METHODS = [
    ...BRIDGE_WRITE_METHODS,
    'setState',
    'getStatus',
    'setSuspended',
    'getPermissions',
    'openPermissionSettings',
    'getDisplayGeometry',
    'getDeviceInfo',
    'getMirroredAreas',
    'getBlockedTouchCounts',
    'startCapture',
    'stopCapture',
];
const WRITE_METHODS = [...STORAGE_WRITE_METHODS, ...BRIDGE_WRITE_METHODS];

/**
 * 'rejection' rejects one call, 'fullDisk' rejects every write from that call on, and 'processDeath' leaves every
 * call from that one on pending.
 */
type FaultKind = 'rejection' | 'fullDisk' | 'processDeath';

/**
 * Injects a fault at the call of AsyncStorage or the bridge with index `faultIndex`. A 'rejection' counts every call;
 * the other kinds count the writes, since only those change what is stored.
 */
export function injectFault(fake, kind: FaultKind, faultIndex = 0) {
    const targets = [
        ...STORAGE_METHODS.map(method => ({ owner: AsyncStorage, method, original: AsyncStorage[method] })),
        ...BRIDGE_METHODS.map(method => ({ owner: fake, method, original: fake[method] })),
    ];
    const fault = {
        /** The first method that failed, or null while there were too few calls. */
        failedMethod: null,
        removeFault: () => targets.forEach(({ owner, method, original }) => (owner[method] = original)),
    };
    let callCount = 0;

    function shouldFail(method) {
        if (fault.failedMethod !== null) {
            return kind === 'processDeath' || (kind === 'fullDisk' && WRITE_METHODS.includes(method));
        }
        return (kind === 'rejection' || WRITE_METHODS.includes(method)) && callCount++ === faultIndex;
    }

    for (const { owner, method, original } of targets) {
        owner[method] = (...args) => {
            if (!shouldFail(method)) {
                return original(...args);
            }
            fault.failedMethod ??= method;
            const error = Object.assign(new Error(`Injected ${kind} in ${method}`), { code: 'WRITE_FAILED' });
            return kind === 'processDeath' ? new Promise(() => {}) : Promise.reject(error);
        };
    }
    return fault;
}

/** Rejects every write of a key that matches `keyPattern`, until the returned function is called. */
export function rejectWrites(keyPattern) {
    const { setMany } = AsyncStorage;
    AsyncStorage.setMany = entries =>
        Object.keys(entries).some(key => keyPattern.test(key))
            ? Promise.reject(new Error('SQLITE_FULL'))
            : setMany(entries);
    return () => (AsyncStorage.setMany = setMany);
}

export function rejectNextWrite() {
    jest.spyOn(AsyncStorage, 'setMany').mockRejectedValueOnce(new Error('SQLITE_FULL'));
}
