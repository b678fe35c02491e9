import { MAX_AREA_COUNT, MAX_COVERAGE } from '../domain/areaLimits';
import { type ErrorCode, getErrorCode } from '../domain/errors';
import { formatPercent } from '../domain/formatting';

const WRITE_FAILURE_MESSAGE = 'Couldn’t save. Free up some space on your phone and try again.';
const UNEXPECTED_ERROR_MESSAGE = 'That didn’t work, and nothing was changed. Try again.';

export const ERROR_MESSAGES: Record<ErrorCode, string> = {
    NO_PERMISSION: 'Allow Stillglass to display over other apps first.',
    NO_ENABLED_AREAS: 'Draw or enable an area first.',
    INVALID_TRANSITION: 'Blocking is off, so there is nothing to pause. Choose Active to start.',
    INVALID_ARGUMENT: UNEXPECTED_ERROR_MESSAGE,
    WRITE_FAILED: WRITE_FAILURE_MESSAGE,
    SERVICE_START_REFUSED: 'Android didn’t let blocking start. Keep Stillglass open and try again.',
    SETTINGS_UNAVAILABLE: 'Couldn’t open that page. Look for Stillglass under Apps in your phone’s Settings.',
    CAPTURE_UNAVAILABLE: 'Stillglass needs the whole screen for this. Leave split screen and hold the phone upright.',
    CAPTURE_RUNNING: 'A run is already in progress. Wait for it to finish.',
    TOO_MANY_AREAS: `You can have up to ${MAX_AREA_COUNT} areas. Delete one or make an existing area larger.`,
    COVERAGE_EXCEEDED: `Areas can cover at most ${formatPercent(MAX_COVERAGE)} of the screen, so your phone stays usable. Shrink or disable one.`,
    STORAGE_WRITE_FAILED: WRITE_FAILURE_MESSAGE,
    NEWER_SCHEMA_VERSION: 'Your data was saved by a newer version of Stillglass. Update the app to open it.',
};

export function getErrorMessage(error: unknown): string {
    return ERROR_MESSAGES[getErrorCode(error) as ErrorCode] ?? UNEXPECTED_ERROR_MESSAGE;
}
