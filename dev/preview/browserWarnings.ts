/**
 * react-native-web runs native-driver animations in JavaScript and warns about it, although the app's code is right.
 */
const NATIVE_DRIVER_WARNING = 'Animated: `useNativeDriver` is not supported';

const logWarning = console.warn;

console.warn = (message, ...args): void => {
    if (!String(message).startsWith(NATIVE_DRIVER_WARNING)) {
        logWarning(message, ...args);
    }
};
