import { useCallback } from 'react';
import { useToast } from '../components/Toast';
import { getErrorMessage } from '../constants/errorMessages';

/** Returns a function that shows the user's message for a rejected write or bridge call. */
export function useErrorReporter(): (error: unknown) => void {
    const showToast = useToast();
    return useCallback(error => showToast(getErrorMessage(error), 'refusal'), [showToast]);
}
