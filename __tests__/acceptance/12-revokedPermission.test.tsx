import { act, screen } from '@testing-library/react-native';
import { buildArea, renderApp } from '../support';

test('revoking the permission turns blocking off and says so on Home, the notification and the tile', async () => {
    const { fake } = await renderApp({ areas: [buildArea()], state: 'active' });

    await act(async () => fake.revokePermission());

    expect(screen.getByRole('radio', { name: 'Off' })).toBeChecked();
    expect(screen.getByText(/Blocking stopped because display over other apps/)).toBeOnTheScreen();
    expect(fake.getNotification().title).toBe('Permission needed');
    expect(fake.getTileState()).toBe('Unavailable');
});
