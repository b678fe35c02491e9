import { act, fireEvent, screen } from '@testing-library/react-native';
import { dragPointer, openEditor, pressButton } from '../editor/editorDriver';

test('a drawn and saved area absorbs touches in another app once blocking is Active', async () => {
    const { fake, sendToBackground } = await openEditor();
    await dragPointer({ x: 100, y: 400 }, { x: 220, y: 520 });
    await pressButton('Save');
    await act(async () => fireEvent.press(screen.getByRole('radio', { name: 'Active' })));
    await sendToBackground();

    expect(fake.touchDisplay({ x: 101, y: 401 })).toBe('absorbed');
    expect(fake.touchDisplay({ x: 219, y: 519 })).toBe('absorbed');
    expect(fake.touchDisplay({ x: 98, y: 460 })).toBe('delivered');
    expect(fake.touchDisplay({ x: 160, y: 522 })).toBe('delivered');
});
