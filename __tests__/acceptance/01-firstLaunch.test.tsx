import { screen } from '@testing-library/react-native';
import { renderApp } from '../support';
import { pressButton } from '../support/interactions';

test('a fresh install shows Onboarding, then an empty Home with a banner until the permission is granted', async () => {
    const { fake, sendToBackground, bringToForeground } = await renderApp({ isFreshInstall: true });
    expect(screen.getByText('One-time setup')).toBeOnTheScreen();

    await pressButton('Look around first');
    expect(screen.getByText('No blocked areas yet')).toBeOnTheScreen();
    expect(screen.getByText('Permission needed')).toBeOnTheScreen();

    await pressButton('Grant');
    await sendToBackground();
    fake.setPermissions({ overlay: true });
    await bringToForeground();
    expect(screen.queryByText('Permission needed')).toBeNull();
});
