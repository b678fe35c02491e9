import { screen } from '@testing-library/react-native';
import { advanceTime, buildAreaAt } from '../support';
import {
    dragPointer,
    getAreaLabels,
    getToolbarStyle,
    openEditor,
    saveAndReadRects,
    sendPointer,
    tapPointer,
} from '../support/editorDriver';
import { pressButton } from '../support/interactions';

const BOX = { x: 100, y: 400, width: 100, height: 100 };
const STRIP = { x: 350, y: 40, width: 40, height: 756 };
const BOX_CENTER = { x: 150, y: 450 };
const GHOST_POINT = { x: 370, y: 600 };
const areas = [buildAreaAt(BOX, { id: 'box', name: 'Box' }), buildAreaAt(STRIP, { id: 'strip', name: 'Strip' })];

const queryMenu = () => screen.queryByLabelText(/^Actions for/);
const getSelectedName = () => getAreaLabels({ selected: true })[0]?.split(',')[0];

async function slideGhostPointer() {
    await sendPointer('Down', 5, GHOST_POINT);
    await sendPointer('Move', 5, { x: 340, y: 600 });
}

describe('drawing', () => {
    test('an empty editor says how to draw', async () => {
        await openEditor();
        expect(screen.getByText('Drag over the faulty patch')).toBeOnTheScreen();
    });

    test('a drawn area below 24 dp is discarded with a message', async () => {
        await openEditor();
        await dragPointer({ x: 100, y: 400 }, { x: 200, y: 423 });
        expect(getAreaLabels()).toEqual([]);
        expect(screen.getByText(/too small to block/)).toBeOnTheScreen();
    });

    test('a tap draws nothing and shows no message', async () => {
        await openEditor();
        await tapPointer(BOX_CENTER);
        expect(getAreaLabels()).toEqual([]);
        expect(screen.queryByText(/too small to block/)).toBeNull();
    });

    test('a drag that starts on the status bar draws nothing', async () => {
        await openEditor();
        await dragPointer({ x: 100, y: 20 }, { x: 200, y: 400 });
        expect(getAreaLabels()).toEqual([]);
    });

    test('snapping to an edge gives haptic feedback once', async () => {
        const { fake } = await openEditor({ areas });
        await sendPointer('Down', 0, BOX_CENTER);
        for (const x of [100, 58, 52, 20]) {
            await sendPointer('Move', 0, { x, y: 450 });
        }
        expect(fake.getCalls('performHaptic')).toEqual([['snap']]);
    });

    test('a drag that the system cancels changes nothing', async () => {
        await openEditor({ areas });
        await sendPointer('Down', 0, BOX_CENTER);
        await sendPointer('Move', 0, { x: 200, y: 600 });
        await sendPointer('Cancel', 0, { x: 200, y: 600 });
        expect(await saveAndReadRects()).toEqual([BOX, STRIP]);
    });
});

describe('long press', () => {
    test('opens a menu that acts on the pressed area', async () => {
        await openEditor({ areas });
        await sendPointer('Down', 0, GHOST_POINT);
        await advanceTime(600);
        await sendPointer('Up', 0, GHOST_POINT);
        await pressButton('Delete Strip');
        expect(await saveAndReadRects()).toEqual([BOX]);
    });

    test('the menu of a stuck pointer closes by itself and leaves the selection', async () => {
        await openEditor({ areas });
        await sendPointer('Down', 5, GHOST_POINT);
        await advanceTime(5000);
        expect(queryMenu()).toBeNull();
        expect(getSelectedName()).toBe('Box');
    });

    test('a pointer that sticks again at the same position opens no menu', async () => {
        await openEditor({ areas });
        await sendPointer('Down', 5, GHOST_POINT);
        await advanceTime(10_000);
        await sendPointer('Up', 5, GHOST_POINT);
        await sendPointer('Down', 5, GHOST_POINT);
        await advanceTime(600);
        expect(queryMenu()).toBeNull();
    });
});

describe('ghost touches', () => {
    test('other pointers do not end or redirect a drag, or change the selection', async () => {
        await openEditor({ areas });
        await sendPointer('Down', 0, BOX_CENTER);
        await sendPointer('Move', 0, { x: 150, y: 500 });
        await tapPointer(GHOST_POINT);
        await sendPointer('Down', 1, GHOST_POINT);
        await sendPointer('Move', 1, { x: 200, y: 100 });
        await sendPointer('Up', 1, { x: 200, y: 100 });
        expect(getSelectedName()).toBe('Box');
        await sendPointer('Up', 0, { x: 170, y: 550 });
        expect(await saveAndReadRects()).toEqual([{ ...BOX, x: 120, y: 500 }, STRIP]);
    });

    test('a stuck pointer neither prevents a drag nor starts one when it drifts', async () => {
        await openEditor({ areas });
        await sendPointer('Down', 5, GHOST_POINT);
        await advanceTime(5000);
        await sendPointer('Move', 5, { x: 320, y: 600 });
        await dragPointer(BOX_CENTER, { x: 150, y: 550 });
        await sendPointer('Up', 5, { x: 320, y: 600 });
        expect(await saveAndReadRects()).toEqual([{ ...BOX, y: 500 }, STRIP]);
    });

    test('a new drag replaces the drag of a pointer that slid and then stuck', async () => {
        await openEditor({ areas });
        await slideGhostPointer();
        await advanceTime(2000);
        await dragPointer(BOX_CENTER, { x: 150, y: 550 });
        await sendPointer('Up', 5, { x: 340, y: 600 });
        expect(await saveAndReadRects()).toEqual([{ ...BOX, y: 500 }, STRIP]);
    });

    test('the toolbar hides during a drag and returns when the drag stalls', async () => {
        await openEditor({ areas });
        await slideGhostPointer();
        expect(getToolbarStyle().opacity).toBe(0);
        await advanceTime(2000);
        expect(getToolbarStyle().opacity).toBeUndefined();
    });

    test('a tap on an area selects it', async () => {
        await openEditor({ areas });
        await tapPointer(GHOST_POINT);
        expect(getSelectedName()).toBe('Strip');
    });

    test('a tap on empty space keeps the selection', async () => {
        await openEditor({ areas });
        await tapPointer({ x: 50, y: 700 });
        expect(getSelectedName()).toBe('Box');
    });

    test('quickly alternating between two areas selects each of them', async () => {
        await openEditor({ areas });
        for (const point of [GHOST_POINT, BOX_CENTER, GHOST_POINT, BOX_CENTER, GHOST_POINT]) {
            await tapPointer(point);
        }
        expect(getSelectedName()).toBe('Strip');
    });

    test('a long press opens the menu after two taps on the same area', async () => {
        await openEditor({ areas });
        await tapPointer(BOX_CENTER);
        await tapPointer(BOX_CENTER);
        await sendPointer('Down', 0, BOX_CENTER);
        await advanceTime(600);
        expect(queryMenu()).toBeOnTheScreen();
    });

    test('a burst of taps on one area does not take the selection back from the user', async () => {
        await openEditor({ areas });
        await tapPointer(GHOST_POINT);
        await tapPointer(GHOST_POINT);
        await tapPointer(BOX_CENTER);
        await tapPointer(GHOST_POINT);
        expect(getSelectedName()).toBe('Box');
    });
});
