import { screen } from '@testing-library/react-native';
import { renderApp } from '../support';
import { pressButton } from '../support/interactions';

async function openHelp() {
    await renderApp();
    await pressButton('Open settings');
    await pressButton(/^Help/);
}

test.each([
    [/Screen protector/, /Peel the protector off/],
    [/Moisture/, /wipe it with a dry/],
    [/Case pressure/, /Take the case off/],
    [/Heat/, /let it cool/],
    [/Turn the screen off and on/, /Press the power button/],
    [/Restart and safe mode/, /enter safe mode/],
    [/Software update/, /search for “update”/],
])('the tip %s opens to a check', async (title, expectedCheck) => {
    await renderApp();
    await pressButton(/^Tips/);

    await pressButton(title);

    expect(screen.getByText(expectedCheck)).toBeOnTheScreen();
});

test('the charger tip leads to a 1-minute run', async () => {
    await renderApp();
    await pressButton(/^Tips/);

    await pressButton('Run a 1-minute check');

    expect(screen.getByRole('radio', { name: /^1 min/ })).toBeChecked();
});

test('Help names the symptom of an app that ignores input, and its fix', async () => {
    await openHelp();

    await pressButton(/A payment or Allow button ignores me/);

    expect(screen.getByText(/Tap “Turn off” in the notification/)).toBeOnTheScreen();
});

test('Help explains secured apps without calling them an error', async () => {
    await openHelp();

    await pressButton(/Banking and other secured apps/);

    expect(screen.getByText(/Nothing is wrong with Stillglass/)).toBeOnTheScreen();
});
