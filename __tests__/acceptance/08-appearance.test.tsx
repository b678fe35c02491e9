import { buildArea, renderApp } from '../support';
import { pressButton, pressControl } from '../support/interactions';

test('choosing Outline changes the live window', async () => {
    const { fake } = await renderApp({ areas: [buildArea()], state: 'active' });

    await pressButton('Open settings');
    await pressControl('radio', 'Outline');

    expect(fake.getWindows()).toMatchObject([{ appearance: 'outline' }]);
});
