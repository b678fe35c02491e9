import * as v from 'valibot';
import { BLOCKING_STATES } from './blockingStatus';
import { clampNumber } from './geometry';
import { FractionSchema } from './schemas';

export const MIN_TINT_OPACITY = 0.1;
export const MAX_TINT_OPACITY = 0.4;
const TINT_STEP_PERCENT = 5;

export const SettingsSchema = v.object({
    appearance: v.picklist(['invisible', 'tint', 'outline']),
    tintOpacity: v.pipe(v.number(), v.minValue(MIN_TINT_OPACITY), v.maxValue(MAX_TINT_OPACITY)),
    floatingButton: v.boolean(),
    notificationEnabled: v.boolean(),
    startOnBoot: v.boolean(),
    /** 0 means never. */
    autoResumeSec: v.picklist([0, 15, 60, 300]),
    theme: v.picklist(['system', 'light', 'dark']),
    onboardingDone: v.boolean(),
    // The last three are a cache of native values and are never sent back.
    blockingState: v.picklist(BLOCKING_STATES),
    floatingX: FractionSchema,
    floatingY: FractionSchema,
});

export type Settings = v.InferOutput<typeof SettingsSchema>;
export type Appearance = Settings['appearance'];

/** The settings that the native service reads, apart from those sent with the areas. */
export type ServiceSettings = Pick<
    Settings,
    'floatingButton' | 'notificationEnabled' | 'startOnBoot' | 'autoResumeSec'
>;

export const DEFAULT_SETTINGS: Settings = {
    appearance: 'invisible',
    tintOpacity: 0.2,
    floatingButton: false,
    notificationEnabled: true,
    startOnBoot: true,
    autoResumeSec: 0,
    theme: 'system',
    onboardingDone: false,
    blockingState: 'off',
    floatingX: 1,
    floatingY: 0.5,
};

export function getServiceSettings(settings: Settings): ServiceSettings {
    const { floatingButton, notificationEnabled, startOnBoot, autoResumeSec } = settings;
    return { floatingButton, notificationEnabled, startOnBoot, autoResumeSec };
}

/** Steps in whole percent, so that repeated steps land exactly on the limits. */
export function stepTintOpacity(tintOpacity: number, direction: -1 | 1): number {
    const percent = Math.round(tintOpacity * 100) + direction * TINT_STEP_PERCENT;
    return clampNumber(percent / 100, MIN_TINT_OPACITY, MAX_TINT_OPACITY);
}
