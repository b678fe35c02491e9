import LayoutGrid from 'lucide-react-native/icons/layout-grid';
import { type ReactNode, useState } from 'react';
import { AppDialog } from '../../components/AppDialog';
import { NumberedSteps } from '../../components/NumberedSteps';
import { Row } from '../../components/Row';
import { useToast } from '../../components/Toast';
import { usePendingAction } from '../../components/usePendingAction';
import { useServices } from '../../context/ServicesContext';

const MANUAL_STEPS = [
    'Swipe down twice from the top of the screen.',
    'Tap the pencil, or Edit.',
    'Find Stillglass and drag it up among your tiles.',
];

/** Shows the system's add prompt, or the manual steps when there is no prompt or it did not add the tile. */
export function TileRow(): ReactNode {
    const { overlayControl } = useServices();
    const showToast = useToast();
    const [areStepsOpen, setAreStepsOpen] = useState(false);

    const { runAction: requestTile } = usePendingAction(async () => {
        const result = await overlayControl.requestAddTile().catch(() => 'unsupported');
        if (result === 'added') {
            showToast('Tile added. Swipe down from the top to use it.');
        } else if (result === 'alreadyAdded') {
            showToast('The tile is already in your quick settings.');
        } else {
            setAreStepsOpen(true);
        }
    });

    return (
        <>
            <Row
                icon={LayoutGrid}
                title="Quick settings tile"
                description="Add it to the shade"
                onPress={requestTile}
            />
            {areStepsOpen && (
                <AppDialog
                    icon={LayoutGrid}
                    title="Add the tile yourself"
                    message="One tap on the tile pauses or resumes blocking."
                    dismissLabel="Got it"
                    onDismiss={() => setAreStepsOpen(false)}>
                    <NumberedSteps steps={MANUAL_STEPS} />
                </AppDialog>
            )}
        </>
    );
}
