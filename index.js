import { AppRegistry } from 'react-native';
import { initialWindowMetrics, SafeAreaProvider } from 'react-native-safe-area-context';
import App from './App';
import { name as appName } from './app.json';
import { createOverlayControl } from './src/native/createOverlayControl';
import NativeOverlayControl from './src/native/NativeOverlayControl';

const overlayControl = createOverlayControl(NativeOverlayControl);

function Root() {
    return (
        <SafeAreaProvider initialMetrics={initialWindowMetrics}>
            <App overlayControl={overlayControl} />
        </SafeAreaProvider>
    );
}

AppRegistry.registerComponent(appName, () => Root);
