import { act, fireEvent, screen } from '@testing-library/react-native';
import { advanceTime, buildAreaAt, readStoredValue } from '../support';
import { dragPointer, getAreaLabels, openEditor, saveAndReadRects } from '../support/editorDriver';
import { pressButton } from '../support/interactions';

const BOX = { x: 100, y: 400, width: 100, height: 100 };
const box = buildAreaAt(BOX, { id: 'box', name: 'Box' });

async function renameSelectedArea(name: string) {
    await pressButton('Rename');
    fireEvent.changeText(screen.getByLabelText('Name'), name);
    await pressButton('Save name');
}

async function holdButton(name: string, durationMs: number) {
    await act(async () => fireEvent(screen.getByRole('button', { name }), 'longPress'));
    await advanceTime(durationMs);
    await act(async () => fireEvent(screen.getByRole('button', { name }), 'pressOut'));
}

test('a right-edge strip is created, sized, renamed and saved with labelled buttons only', async () => {
    await openEditor();
    await pressButton('Add');
    await pressButton('Right edge');
    await pressButton('Adjust');
    await pressButton('Increase width');
    await pressButton('Increase width');
    await renameSelectedArea('  Cracked side ');

    expect(await saveAndReadRects()).toEqual([{ x: 348, y: 40, width: 42, height: 756 }]);
    expect(await readStoredValue('areas')).toMatchObject([{ name: 'Cracked side', source: 'manual', enabled: true }]);
});

test('areas are listed with their position, size and state in words', async () => {
    await openEditor({ areas: [{ ...box, enabled: false }] });
    expect(getAreaLabels()).toEqual(['Box, Center, 100 by 100, disabled']);
});

test('the map has no touch surface while Adjust is open', async () => {
    await openEditor({ areas: [box] });
    await pressButton('Adjust');
    expect(screen.queryByTestId('editor-map')).toBeNull();
    expect(screen.getByRole('button', { name: 'Adjust' })).toBeExpanded();
});

test('Previous area wraps from the first area to the last', async () => {
    await openEditor({
        areas: [box, { ...box, id: 'second', name: 'Second' }, { ...box, id: 'third', name: 'Third' }],
    });
    await pressButton('Adjust');
    await pressButton('Previous area');
    expect(getAreaLabels({ selected: true })).toEqual([expect.stringMatching(/^Third/)]);
});

test('a held step button repeats until it is released', async () => {
    await openEditor({ areas: [box] });
    await pressButton('Adjust');
    await holdButton('Increase left', 280);
    await advanceTime(1000);
    expect(await saveAndReadRects()).toEqual([{ ...BOX, x: 105 }]);
});

test('a held step button makes one undo entry', async () => {
    await openEditor({ areas: [box] });
    await pressButton('Adjust');
    await pressButton('Increase top');
    await holdButton('Increase left', 1000);
    await pressButton('Undo');
    expect(await saveAndReadRects()).toEqual([{ ...BOX, y: 401 }]);
});

test('a step button is disabled at its limit', async () => {
    await openEditor({ areas: [box] });
    await pressButton('Adjust');
    await holdButton('Decrease width', 5000);
    expect(screen.getByLabelText('width 24')).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Decrease width' })).toBeDisabled();
});

test('Undo restores a deleted area and its selection', async () => {
    await openEditor({ areas: [box] });
    await pressButton('Delete');
    await pressButton('Undo');
    expect(getAreaLabels({ selected: true })).toEqual(['Box, Center, 100 by 100']);
});

test('Redo applies an undone edit again', async () => {
    await openEditor({ areas: [box] });
    await pressButton('Disable');
    await pressButton('Undo');
    await pressButton('Redo');
    expect(getAreaLabels()).toEqual(['Box, Center, 100 by 100, disabled']);
});

test.each([
    ['   ', 'Enter a name.'],
    ['x'.repeat(31), 'Use 30 characters or fewer.'],
])('the name "%s" is refused beside the field, which keeps it', async (name, message) => {
    await openEditor({ areas: [box] });
    await renameSelectedArea(name);
    expect(screen.getByText(message)).toBeOnTheScreen();
    expect(screen.getByLabelText('Name')).toHaveDisplayValue(name);
});

describe('automatic names', () => {
    const moveToBottomLeft = () => dragPointer({ x: 195, y: 418 }, { x: 70, y: 720 });

    beforeEach(async () => {
        await openEditor();
        await pressButton('Add');
        await pressButton('Centered box');
    });

    test('follow a new area when it moves', async () => {
        await moveToBottomLeft();
        expect(getAreaLabels()).toEqual(['Bottom left, 96 by 96']);
    });

    test('end with a rename, even to the same text', async () => {
        await renameSelectedArea('Center');
        await moveToBottomLeft();
        expect(getAreaLabels()).toEqual(['Center, Bottom left, 96 by 96']);
    });

    test('end with a save', async () => {
        await pressButton('Save');
        await pressButton('Edit areas');
        await moveToBottomLeft();
        expect(getAreaLabels()).toEqual(['Center, Bottom left, 96 by 96']);
    });
});
