import { screen } from '@testing-library/react-native';
import { buildArea, renderApp } from '../support';
import { pressButton, pressControl } from '../support/interactions';

test('with "Start after restart" on, blocking returns after a reboot before the app opens', async () => {
    const { fake, restartApp } = await renderApp({
        areas: [buildArea()],
        state: 'active',
        settings: { startOnBoot: false },
    });
    await pressButton('Open settings');
    await pressControl('switch', 'Start after restart');

    await restartApp(() => {
        fake.rebootDevice();
        expect(fake.getWindows()).toHaveLength(1);
    });

    expect(screen.getByText('Blocking is on')).toBeOnTheScreen();
});
