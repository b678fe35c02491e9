import { screen } from '@testing-library/react-native';
import { AccessibilityInfo } from 'react-native';
import { dragPointer, getAreaLabels, openEditor } from '../support/editorDriver';
import { buildAreas } from '../support';

test('an eleventh area is refused with a shown and announced message', async () => {
    await openEditor({ areas: buildAreas(10) });
    await dragPointer({ x: 100, y: 600 }, { x: 220, y: 720 });

    expect(getAreaLabels()).toHaveLength(10);
    expect(screen.getByText(/up to 10 areas/)).toBeOnTheScreen();
    expect(AccessibilityInfo.announceForAccessibility).toHaveBeenCalledWith(expect.stringMatching(/up to 10 areas/));
});
