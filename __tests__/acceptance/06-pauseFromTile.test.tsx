import { act, screen } from '@testing-library/react-native';
import { buildArea, renderApp } from '../support';

const POINT_IN_AREA = { x: 195, y: 320 };

test('the tile pauses blocking and a second tap resumes it', async () => {
    const { fake } = await renderApp({ areas: [buildArea()], state: 'active' });

    await act(async () => fake.tapTile());
    expect(fake.touchDisplay(POINT_IN_AREA)).toBe('delivered');
    expect(fake.getTileState()).toBe('Paused');
    expect(fake.getNotification().title).toMatch(/paused/i);
    expect(screen.getByRole('radio', { name: 'Paused' })).toBeChecked();

    await act(async () => fake.tapTile());
    expect(fake.touchDisplay(POINT_IN_AREA)).toBe('absorbed');
    expect(screen.getByRole('radio', { name: 'Active' })).toBeChecked();
});
