import Radar from 'lucide-react-native/icons/radar';
import Wrench from 'lucide-react-native/icons/wrench';
import { type ReactNode, useState } from 'react';
import { ActionButton } from '../components/ActionButton';
import { AppText } from '../components/AppText';
import { ExpandableRow } from '../components/ExpandableRow';
import { Page } from '../components/Page';
import { Row } from '../components/Row';
import { RowGroup } from '../components/RowGroup';
import type { ScreenProps } from '../constants/routes';
import { type TipId, TIPS } from '../constants/tips';

export function TipsScreen({ navigation, route }: ScreenProps<'Tips'>): ReactNode {
    const [expandedTipId, setExpandedTipId] = useState<TipId | null>(route.params?.tipId ?? 'charger');
    return (
        <Page title="Tips" subtitle="Rule out simple causes first" onBack={navigation.goBack}>
            <RowGroup>
                {TIPS.map(({ id, icon, title, cause, check, offersRun }) => (
                    <ExpandableRow
                        key={id}
                        icon={icon}
                        title={title}
                        description={cause}
                        isExpanded={id === expandedTipId}
                        onPress={() => setExpandedTipId(id === expandedTipId ? null : id)}>
                        <AppText variant="overline" color="secondaryText">
                            Try this
                        </AppText>
                        <AppText>{check}</AppText>
                        {offersRun && (
                            <ActionButton
                                isSmall
                                variant="secondary"
                                icon={Radar}
                                label="Run a 1-minute check"
                                onPress={() => navigation.navigate('DetectionSetup', { durationSec: 60 })}
                            />
                        )}
                    </ExpandableRow>
                ))}
            </RowGroup>
            <RowGroup>
                <Row
                    icon={Wrench}
                    title="Still happening?"
                    description="The screen probably needs replacing. Blocked areas keep it usable until then."
                />
            </RowGroup>
        </Page>
    );
}
