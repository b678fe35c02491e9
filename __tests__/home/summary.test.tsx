import { screen } from '@testing-library/react-native';
import { buildArea, buildAreas, renderApp } from '../support';
import { pressButton } from '../support/interactions';

test('Home shows the number of enabled areas and the appearance', async () => {
    const areas = buildAreas(3).map((area, index) => ({ ...area, enabled: index > 0 }));

    await renderApp({ areas, settings: { appearance: 'outline' } });

    expect(screen.getByText('2 areas enabled · Outline')).toBeOnTheScreen();
});

test('the empty state leads to detection', async () => {
    await renderApp();

    await pressButton('Find ghost touches');

    expect(screen.getByText(/Place the phone flat and don’t touch it/)).toBeOnTheScreen();
});

test('Home shows the usable share of the screen', async () => {
    await renderApp({ areas: [buildArea({ width: 0.5, height: 0.2 })] });

    expect(screen.getByText('90%')).toBeOnTheScreen();
});
