import { buildAreas, renderApp } from '../support';
import { pressButton } from '../support/interactions';

test('the area windows stay up while the pad is open', async () => {
    const { fake } = await renderApp({ areas: buildAreas(2), state: 'active' });

    await pressButton(/^Test blocking/);

    expect(fake.getWindows()).toHaveLength(2);
});
