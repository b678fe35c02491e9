import { useFocusEffect, useNavigation } from '@react-navigation/native';
import { useCallback } from 'react';
import { useServices } from '../context/ServicesContext';
import { useErrorReporter } from './useErrorReporter';
import { useForegroundEffect } from './useForegroundEffect';

/** Removes the overlay windows while the calling screen is focused, so that touches inside areas reach it. */
export function useSuspension(): void {
    const { overlayControl } = useServices();
    const navigation = useNavigation();
    const reportError = useErrorReporter();
    const setSuspended = useCallback(
        (isSuspended: boolean) => {
            overlayControl.setSuspended(isSuspended).catch(reportError);
        },
        [overlayControl, reportError],
    );

    useFocusEffect(
        useCallback(() => {
            setSuspended(true);
            return () => setSuspended(false);
        }, [setSuspended]),
    );

    // The native side ends a suspension whenever the activity pauses.
    useForegroundEffect(() => {
        if (navigation.isFocused()) {
            setSuspended(true);
        }
    });
}
