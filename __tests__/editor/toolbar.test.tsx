import { act, fireEvent, screen } from '@testing-library/react-native';
import { advanceTime, buildAreaAt, buildRun, buildSamples } from '../support';
import { dragPointer, getToolbarStyle, openEditor } from '../support/editorDriver';
import { pressButton } from '../support/interactions';

/** `pressButton` with the touch-down that precedes a real press. */
async function touchButton(name: string) {
    await act(async () => fireEvent(screen.getByRole('button', { name }), 'pressIn'));
    await pressButton(name);
}

test('opens clear of a saved area', async () => {
    await openEditor({ areas: [buildAreaAt({ x: 100, y: 60, width: 200, height: 120 })] });
    expect(getToolbarStyle().top).toBeGreaterThan(180);
});

test("opens clear of the latest run's touches", async () => {
    const samples = buildSamples([{ x: 0.5, y: 0.1 }]);
    await openEditor({ runs: [buildRun({ touchCount: 1 })], storage: { 'samples:run-1': samples } });
    expect(getToolbarStyle().top).toBeGreaterThan(40 + 0.1 * 756);
});

test('moves clear of a drawn area as the drag ends', async () => {
    await openEditor();
    await dragPointer({ x: 100, y: 260 }, { x: 300, y: 60 });
    expect(getToolbarStyle().top).toBeGreaterThan(260);
});

test('moves clear of an added area only after the presses pause', async () => {
    await openEditor();
    const { top } = getToolbarStyle();
    await touchButton('Add');
    await touchButton('Top edge');
    await advanceTime(2000);
    await touchButton('Disable');
    await advanceTime(2000);
    expect(getToolbarStyle().top).toBe(top);
    await advanceTime(500);
    expect(getToolbarStyle().top).toBeGreaterThan(80);
});

test('stays where the user dragged it', async () => {
    await openEditor();
    const { top } = getToolbarStyle();
    await dragPointer({ x: 195, y: 60 }, { x: 195, y: 160 }, 'toolbar-surface');
    await dragPointer({ x: 100, y: 400 }, { x: 300, y: 150 });
    expect(getToolbarStyle().top).toBe(top + 100);
});

test('moves to the bottom without a drag', async () => {
    await openEditor();
    fireEvent(screen.getByRole('button', { name: 'Move toolbar to the bottom' }), 'accessibilityAction');
    expect(getToolbarStyle().bottom).toBe(56);
});
