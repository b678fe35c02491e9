import { act, screen, within } from '@testing-library/react-native';
import { StyleSheet } from 'react-native';
import { PointerSurface } from '../../src/components/PointerSurface';
import { convertToDisplayRect, readStoredValue, renderApp } from './index';
import { pressButton } from './interactions';
import type { RenderAppOptions } from './renderApp';

export async function openEditor(options: RenderAppOptions = {}) {
    const app = await renderApp(options);
    await pressButton(options.areas?.length ? 'Edit areas' : 'Draw area');
    return app;
}

export function isEditorOpen() {
    return screen.queryByTestId('editor-toolbar') !== null;
}

/** `point` is in dp from the display's top left corner. */
export async function sendPointer(action: 'Down' | 'Move' | 'Up' | 'Cancel', id, point, testID = 'editor-map') {
    const surface = screen.UNSAFE_getAllByType(PointerSurface).find(({ props }) => props.testID === testID);
    await act(async () => surface.props[`onPointer${action}`]({ id, ...point }));
}

export async function dragPointer(start, end, testID = 'editor-map') {
    await sendPointer('Down', 0, start, testID);
    await sendPointer('Move', 0, end, testID);
    await sendPointer('Up', 0, end, testID);
}

export async function tapPointer(point, pointerId = 9) {
    await sendPointer('Down', pointerId, point);
    await sendPointer('Up', pointerId, point);
}

/** Presses Save and returns the rectangles of the stored areas. */
export async function saveAndReadRects() {
    await pressButton('Save');
    return (await readStoredValue('areas')).map(area => convertToDisplayRect(area));
}

export function getAreaLabels({ selected }: { selected?: boolean } = {}) {
    const list = screen.getByLabelText('Blocked areas');
    return within(list)
        .queryAllByRole('button', { selected })
        .map(button => button.props.accessibilityLabel);
}

export function getToolbarStyle() {
    return StyleSheet.flatten(screen.getByTestId('editor-toolbar').props.style);
}
