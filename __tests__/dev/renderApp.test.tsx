import AsyncStorage from '@react-native-async-storage/async-storage';
import { AppState, BackHandler } from 'react-native';
import { buildArea, pressBack, readStoredValue, renderApp } from '../support';

const mockOnUnmount = jest.fn();

jest.mock('../../App', () => ({
    __esModule: true,
    default: function ProbeApp() {
        require('react').useEffect(() => mockOnUnmount, []);
        return null;
    },
}));

test('storage and the fake start with the same areas', async () => {
    const { fake } = await renderApp({ areas: [buildArea()] });

    expect(await readStoredValue('areas')).toEqual([buildArea()]);
    expect((await fake.getMirroredAreas()).areas).toEqual([buildArea()]);
});

test('a fresh install has empty storage and no permissions', async () => {
    const { fake } = await renderApp({ isFreshInstall: true });

    expect(await AsyncStorage.getAllKeys()).toEqual([]);
    expect(await fake.getPermissions()).toEqual({ overlay: false, notifications: false });
});

test('a restart discards what the app writes while unmounting', async () => {
    const { restartApp } = await renderApp({ areas: [buildArea()] });
    mockOnUnmount.mockImplementationOnce(() => AsyncStorage.setItem('areas', '[]'));

    await restartApp();

    expect(await readStoredValue('areas')).toEqual([buildArea()]);
});

test('leaving and returning reaches AppState listeners', async () => {
    const { sendToBackground, bringToForeground } = await renderApp();
    const listener = jest.fn();
    AppState.addEventListener('change', listener);

    await sendToBackground();
    await bringToForeground();

    expect(listener.mock.calls).toEqual([['background'], ['active']]);
});

test('system Back reaches BackHandler listeners', async () => {
    await renderApp();
    const listener = jest.fn(() => true);
    BackHandler.addEventListener('hardwareBackPress', listener);

    await pressBack();

    expect(listener).toHaveBeenCalledTimes(1);
});
