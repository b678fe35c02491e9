import type { NavigationContainerRef, ParamListBase } from '@react-navigation/native';
import { BackHandler } from 'react-native';

type BackListener = () => boolean | null | undefined;

const backListeners = new Set<BackListener>();
const navigationContainers = new Map<NavigationContainerRef<ParamListBase>, unknown>();

// react-native-web's BackHandler only logs an error.
Object.assign(BackHandler, {
    addEventListener(_eventName: string, listener: BackListener) {
        backListeners.add(listener);
        return { remove: () => backListeners.delete(listener) };
    },
});
// React Navigation registers each container in this global for development tools.
// Unlike its WeakMap, a Map is iterable.
Object.assign(globalThis, { REACT_NAVIGATION_DEVTOOLS: navigationContainers });

/**
 * Offers Back to the open dialog, the `BackHandler` listeners and the navigator, in Android's order, and returns
 * whether one consumed it. Paper and React Navigation do not subscribe to `BackHandler` in a browser.
 */
export function dispatchBack(): boolean {
    const dismissButton = document.querySelector('[data-testid="dialog-dismiss"]');
    if (dismissButton) {
        // gesture-handler's buttons ignore `click`, but respond to Enter.
        for (const type of ['keydown', 'keyup']) {
            dismissButton.dispatchEvent(new KeyboardEvent(type, { key: 'Enter', bubbles: true }));
        }
        return true;
    }
    if ([...backListeners].reverse().some(listener => listener())) {
        return true;
    }
    const navigation = [...navigationContainers.keys()].at(-1);
    if (navigation?.canGoBack()) {
        navigation.goBack();
        return true;
    }
    return false;
}
