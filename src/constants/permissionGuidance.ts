const FIRST_API_LEVEL_WITHOUT_GO_OVERLAYS = 29;
const FIRST_API_LEVEL_WITH_APP_LIST = 30;
const FIRST_API_LEVEL_WITH_RESTRICTED_SETTING = 35;

export const OVERLAY_PERMISSION_REASON = 'Stillglass can only block touches if it may display over other apps.';

interface Device {
    apiLevel: number;
    isLowRamDevice: boolean;
}

interface PermissionGuidance {
    /** One sentence to show beside Grant. */
    hint: string;
    message: string;
    steps: string[];
    offersAppInfo: boolean;
}

/** Explains how to grant the overlay permission on this version of Android. */
export function getPermissionGuidance({ apiLevel, isLowRamDevice }: Device): PermissionGuidance {
    const isAndroidGo = isLowRamDevice && apiLevel >= FIRST_API_LEVEL_WITHOUT_GO_OVERLAYS;
    const opensAppList = apiLevel >= FIRST_API_LEVEL_WITH_APP_LIST;
    const mayBeRestricted = apiLevel >= FIRST_API_LEVEL_WITH_RESTRICTED_SETTING;
    const hint = opensAppList
        ? 'Grant opens a list of apps. Pick Stillglass there.'
        : 'Grant opens Settings. Turn the switch on there.';
    const androidGoMessage =
        'This looks like an Android Go phone. Most of them don’t let any app display over other apps, so blocking may not be possible here.';
    return {
        hint: isAndroidGo ? androidGoMessage : hint,
        message: isAndroidGo ? androidGoMessage : OVERLAY_PERMISSION_REASON,
        steps: [
            opensAppList ? 'Tap Try again and pick Stillglass in the list of apps.' : 'Tap Try again.',
            'Turn on “Allow display over other apps”, then come back.',
            ...(mayBeRestricted
                ? ['Switch greyed out? Open App info, tap the three dots and choose “Allow restricted settings”.']
                : []),
        ],
        offersAppInfo: mayBeRestricted,
    };
}
