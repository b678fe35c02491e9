/** The localStorage key of the fake's `DeviceState`. Every other key belongs to the app's AsyncStorage. */
export const DEVICE_STORAGE_KEY = 'preview:device';
