import { screen } from '@testing-library/react-native';
import { renderApp } from '../support';
import { pressButton, pressControl } from '../support/interactions';

test('an open dialog hides the screen behind it from TalkBack until it closes', async () => {
    await renderApp();

    await pressControl('radio', 'Active');
    expect(screen.queryByRole('radio', { name: 'Active' })).toBeNull();

    await pressButton('Cancel');
    expect(screen.getByRole('radio', { name: 'Active' })).toBeOnTheScreen();
});
