import { dragPointer, openEditor } from '../support/editorDriver';
import { pressButton, pressControl } from '../support/interactions';

test('a drawn and saved area absorbs touches in another app once blocking is Active', async () => {
    const { fake, sendToBackground } = await openEditor();
    await dragPointer({ x: 100, y: 400 }, { x: 220, y: 520 });
    await pressButton('Save');
    await pressControl('radio', 'Active');
    await sendToBackground();

    expect(fake.touchDisplay({ x: 101, y: 401 })).toBe('absorbed');
    expect(fake.touchDisplay({ x: 219, y: 519 })).toBe('absorbed');
    expect(fake.touchDisplay({ x: 98, y: 460 })).toBe('delivered');
    expect(fake.touchDisplay({ x: 160, y: 522 })).toBe('delivered');
});
