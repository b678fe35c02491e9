import { act, screen } from '@testing-library/react-native';
import { ERROR_MESSAGES } from '../../src/constants/errorMessages';
import { getUsableRect } from '../../src/domain/displayGeometry';
import {
    buildAreaAt,
    convertToDisplayRect,
    createDisplayGeometry,
    pressBack,
    readStoredValue,
    renderApp,
} from '../support';
import { dragPointer, getAreaLabels, isEditorOpen, openEditor } from '../support/editorDriver';
import { rejectNextWrite } from '../support/faultInjection';
import { pressButton } from '../support/interactions';

const box = buildAreaAt({ x: 100, y: 400, width: 100, height: 100 }, { id: 'box', name: 'Box' });
const drawArea = () => dragPointer({ x: 50, y: 600 }, { x: 150, y: 700 });

describe('Save', () => {
    test('leaves without a write when nothing changed', async () => {
        const { fake } = await openEditor({ areas: [box] });
        const callCount = fake.getCalls('applyAreas').length;
        await pressButton('Save');
        expect(isEditorOpen()).toBe(false);
        expect(fake.getCalls('applyAreas')).toHaveLength(callCount);
    });

    test('sets updatedAt on changed areas only', async () => {
        const otherArea = { ...box, id: 'other' };
        await openEditor({ areas: [box, otherArea] });
        await pressButton('Disable');
        await pressButton('Save');
        expect(await readStoredValue('areas')).toEqual([
            { ...box, enabled: false, updatedAt: new Date().toISOString() },
            otherArea,
        ]);
    });

    test('hides a toast about an edit', async () => {
        await openEditor({ areas: [box] });
        await dragPointer({ x: 30, y: 700 }, { x: 42, y: 712 });
        expect(screen.getByText(/too small to block/)).toBeOnTheScreen();
        await pressButton('Save');
        expect(screen.queryByText(/too small to block/)).toBeNull();
    });

    test('writes once when it is pressed twice', async () => {
        const { fake } = await openEditor();
        await drawArea();
        const callCount = fake.getCalls('applyAreas').length;
        const releaseCall = fake.deferNextCall('applyAreas');
        await pressButton('Save');
        await pressButton('Save');
        await act(async () => releaseCall());
        expect(fake.getCalls('applyAreas')).toHaveLength(callCount + 1);
    });

    test('is refused above 70% coverage', async () => {
        await openEditor();
        await dragPointer({ x: 2, y: 42 }, { x: 388, y: 700 });
        await pressButton('Save');
        expect(screen.getByText(ERROR_MESSAGES.COVERAGE_EXCEEDED)).toBeOnTheScreen();
        expect(isEditorOpen()).toBe(true);
        expect(await readStoredValue('areas')).toEqual([]);
    });

    test.each([
        ['the bridge rejects', fake => fake.rejectNextCall('applyAreas', 'WRITE_FAILED')],
        ['storage fails', rejectNextWrite],
    ])('keeps the draft open and both stores unchanged when %s', async (_name, injectFailure) => {
        const { fake } = await openEditor({ areas: [box] });
        await drawArea();
        injectFailure(fake);
        await pressButton('Save');
        expect(screen.getByText(ERROR_MESSAGES.WRITE_FAILED)).toBeOnTheScreen();
        expect(getAreaLabels()).toHaveLength(2);
        expect(await readStoredValue('areas')).toEqual([box]);
        expect(fake.getSnapshot().mirror.areas).toEqual([box]);
    });

    test('keeps the drafted pixels after the navigation mode changes', async () => {
        const { fake, sendToBackground, bringToForeground } = await openEditor();
        await drawArea();
        const displayGeometry = createDisplayGeometry(undefined, 'gestures');
        await sendToBackground();
        fake.updateState({ displayGeometry });
        await bringToForeground();
        await pressButton('Save');

        const [area] = await readStoredValue('areas');

        expect(await readStoredValue('displayGeometry')).toEqual(displayGeometry);
        expect(convertToDisplayRect(area, getUsableRect(displayGeometry))).toEqual({
            x: 50,
            y: 600,
            width: 100,
            height: 100,
        });
    });
});

describe.each([
    ['Discard', () => pressButton('Discard')],
    ['System Back', pressBack],
])('%s', (_name, requestExit) => {
    test('leaves at once when every edit was undone', async () => {
        await openEditor();
        await drawArea();
        await pressButton('Undo');
        await requestExit();
        expect(isEditorOpen()).toBe(false);
    });

    test('keeps the draft after Keep editing', async () => {
        await openEditor();
        await drawArea();
        await requestExit();
        await pressButton('Keep editing');
        expect(getAreaLabels()).toHaveLength(1);
    });

    test('drops the draft after the confirmation', async () => {
        await openEditor();
        await drawArea();
        await requestExit();
        await pressButton('Discard');
        expect(isEditorOpen()).toBe(false);
        expect(await readStoredValue('areas')).toEqual([]);
    });
});

test('System Back closes Adjust before it leaves', async () => {
    await openEditor({ areas: [box] });
    await pressButton('Adjust');
    await pressBack();
    expect(screen.getByRole('button', { name: 'Adjust' })).toBeCollapsed();
});

describe('suspension', () => {
    test('lasts while the editor is open', async () => {
        const { fake } = await openEditor({ areas: [box], state: 'active' });
        expect(fake.getWindows()).toHaveLength(0);
        await pressBack();
        expect(fake.getWindows()).toHaveLength(1);
    });

    test('ends in the background and resumes in the foreground', async () => {
        const { fake, sendToBackground, bringToForeground } = await openEditor({ areas: [box], state: 'active' });
        await sendToBackground();
        expect(fake.getWindows()).toHaveLength(1);
        await bringToForeground();
        expect(fake.getWindows()).toHaveLength(0);
    });
});

test('areas can be drawn and saved without the permission', async () => {
    await renderApp({ isFreshInstall: true });
    await pressButton('Look around first');
    await pressButton('Draw area');
    await dragPointer({ x: 100, y: 400 }, { x: 200, y: 500 });

    await pressButton('Save');

    expect(await readStoredValue('areas')).toMatchObject([{ source: 'manual', enabled: true }]);
});
