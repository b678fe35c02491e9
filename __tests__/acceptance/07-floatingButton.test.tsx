import { act, screen } from '@testing-library/react-native';
import { buildArea, pressBack, renderApp } from '../support';
import { pressButton, pressControl } from '../support/interactions';

test('a tap on the floating button pauses blocking and changes its icon', async () => {
    const { fake } = await renderApp({ areas: [buildArea()], state: 'active' });
    await pressButton('Open settings');
    await pressControl('switch', /Floating button/);
    await pressBack();
    expect(fake.getFloatingButton().icon).toBe('pause');

    await act(async () => fake.tapFloatingButton());

    expect(fake.getFloatingButton().icon).toBe('play');
    expect(screen.getByText('Blocking is paused')).toBeOnTheScreen();
});
