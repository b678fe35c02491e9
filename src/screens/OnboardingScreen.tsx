import Bell from 'lucide-react-native/icons/bell';
import Landmark from 'lucide-react-native/icons/landmark';
import Layers from 'lucide-react-native/icons/layers';
import PanelTop from 'lucide-react-native/icons/panel-top';
import Wrench from 'lucide-react-native/icons/wrench';
import { type ReactNode, useEffect, useEffectEvent, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { ActionButton } from '../components/ActionButton';
import { AppMark } from '../components/AppMark';
import { AppText } from '../components/AppText';
import { Page } from '../components/Page';
import { Row } from '../components/Row';
import { RowGroup } from '../components/RowGroup';
import { Section } from '../components/Section';
import { StatusBadge } from '../components/StatusBadge';
import { getPermissionGuidance } from '../constants/permissionGuidance';
import type { ScreenProps } from '../constants/routes';
import { useServices } from '../context/ServicesContext';
import { usePermissionRequest } from '../hooks/usePermissionRequest';
import { usePermission } from '../hooks/useStoreState';
import { useUpdateSettings } from '../hooks/useUpdateSettings';
import { SPACE } from '../theme/metrics';

export function OnboardingScreen({ navigation }: ScreenProps<'Onboarding'>): ReactNode {
    const { deviceInfo } = useServices();
    const hasOverlayPermission = usePermission('overlay');
    const hasNotificationPermission = usePermission('notifications');
    const { requestPermission, guidanceDialog } = usePermissionRequest();
    const updateSettings = useUpdateSettings();
    // With the permission already present, the user reads the page and taps Continue.
    const [wasGrantedAtMount] = useState(hasOverlayPermission);

    function finishOnboarding(): void {
        updateSettings({ onboardingDone: true });
        navigation.replace('Home');
    }

    const handleGrant = useEffectEvent(finishOnboarding);
    useEffect(() => {
        if (hasOverlayPermission && !wasGrantedAtMount) {
            handleGrant();
        }
    }, [hasOverlayPermission, wasGrantedAtMount]);

    const allowedBadge = <StatusBadge label="Allowed" tone="success" />;
    const grantButton = <ActionButton isSmall label="Grant" onPress={() => requestPermission('overlay')} />;
    const allowButton = (
        <ActionButton
            isSmall
            variant="secondary"
            label="Allow"
            accessibilityLabel="Allow notifications"
            onPress={() => requestPermission('notifications')}
        />
    );

    return (
        <Page>
            <View style={styles.introduction}>
                <AppMark size={52} />
                <AppText variant="display" role="heading" maxFontSizeMultiplier={1.5} style={styles.name}>
                    Stillglass
                </AppText>
                <AppText variant="lead" color="secondaryText">
                    Mark the part of your screen that taps by itself. An invisible layer absorbs those touches and the
                    rest works as usual.
                </AppText>
            </View>
            <Section title="One-time setup">
                <RowGroup>
                    <Row
                        icon={Layers}
                        tone={hasOverlayPermission ? 'success' : 'accent'}
                        title="Display over other apps"
                        description="Needed to block touches"
                        actions={hasOverlayPermission ? allowedBadge : grantButton}
                    />
                    <Row
                        icon={Bell}
                        tone={hasNotificationPermission ? 'success' : 'neutral'}
                        title="Notifications"
                        description="Pause from anywhere"
                        actions={hasNotificationPermission ? allowedBadge : allowButton}
                    />
                </RowGroup>
                {!hasOverlayPermission && (
                    <AppText variant="caption" color="secondaryText">
                        {getPermissionGuidance(deviceInfo).hint}
                    </AppText>
                )}
            </Section>
            <Section title="Good to know">
                <RowGroup>
                    <Row
                        icon={PanelTop}
                        title="The bars stay open"
                        description="The status and navigation bars can’t be blocked."
                    />
                    <Row
                        icon={Landmark}
                        title="Some apps say no"
                        description="Banking and other sensitive apps may turn blocking off while they’re open."
                    />
                    <Row
                        icon={Wrench}
                        title="It isn’t a repair"
                        description="A new screen is the real fix. This keeps your phone usable until then."
                    />
                </RowGroup>
            </Section>
            {hasOverlayPermission ? (
                <ActionButton label="Continue" onPress={finishOnboarding} />
            ) : (
                <ActionButton variant="quiet" label="Look around first" onPress={finishOnboarding} />
            )}
            {guidanceDialog}
        </Page>
    );
}

const styles = StyleSheet.create({
    introduction: { gap: SPACE.xs, paddingTop: SPACE.sm },
    name: { marginTop: SPACE.sm },
});
