/** react-native-web warns about these, although they are correct on a phone and have no effect on the preview. */
const BROWSER_ONLY_WARNINGS = ['Animated: `useNativeDriver` is not supported'];

const logWarning = console.warn;

console.warn = (message, ...args): void => {
    if (!BROWSER_ONLY_WARNINGS.some(prefix => String(message).startsWith(prefix))) {
        logWarning(message, ...args);
    }
};
