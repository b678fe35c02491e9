import { screen } from '@testing-library/react-native';
import { buildArea, renderApp } from '../support';

test('renderApp resolves after App has loaded the seed', async () => {
    await renderApp({ areas: [buildArea({ name: 'Seeded area' })] });

    expect(screen.getByText('Seeded area')).toBeOnTheScreen();
});

test('restartApp resolves after App has read what changed while it was stopped', async () => {
    const { fake, restartApp } = await renderApp({ areas: [buildArea()] });

    await restartApp(() => fake.tapTile());

    expect(screen.getByText('Blocking is on')).toBeOnTheScreen();
});
