import type { AreaLimitViolation } from './areaLimits';

/** The `code` property of a rejected bridge call's error. */
export type OverlayErrorCode =
    | 'NO_PERMISSION'
    | 'NO_ENABLED_AREAS'
    | 'INVALID_TRANSITION'
    | 'INVALID_ARGUMENT'
    | 'WRITE_FAILED'
    | 'SERVICE_START_REFUSED'
    | 'SETTINGS_UNAVAILABLE'
    | 'CAPTURE_UNAVAILABLE'
    | 'CAPTURE_RUNNING';

export type ErrorCode = OverlayErrorCode | AreaLimitViolation | 'STORAGE_WRITE_FAILED' | 'NEWER_SCHEMA_VERSION';

/** Has the shape of a bridge rejection, so one table maps both to user messages. */
export class CodedError extends Error {
    constructor(
        readonly code: ErrorCode,
        message: string,
        readonly cause?: unknown,
    ) {
        super(message);
    }
}

export function getErrorCode(error: unknown): string | null {
    return error instanceof Object && 'code' in error ? String(error.code) : null;
}
