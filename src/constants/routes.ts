import type { NativeStackNavigationProp, NativeStackScreenProps } from '@react-navigation/native-stack';
import type { CaptureDurationSec } from '../domain/detection/detectionRun';
import type { Point } from '../domain/geometry';
import type { TipId } from './tips';

export interface AreaEditorParams {
    selectedAreaId?: string;
    /** The run whose touches are drawn under the areas. */
    runId?: string;
    /** Save returns to Home instead of the previous screen. */
    returnsHomeOnSave?: boolean;
}

export type RouteParams = {
    Onboarding: undefined;
    Home: undefined;
    AreaEditor: AreaEditorParams | undefined;
    DetectionSetup: { durationSec: CaptureDurationSec } | undefined;
    /** `startTapPosition` is where Start was tapped, in dp of the display. */
    Capture: { durationSec: CaptureDurationSec; startTapPosition?: Point };
    DetectionResult: { runId: string };
    TestPad: undefined;
    BlockedTouches: undefined;
    Tips: { tipId: TipId } | undefined;
    Settings: undefined;
    Help: undefined;
};

export type ScreenProps<Name extends keyof RouteParams> = NativeStackScreenProps<RouteParams, Name>;

export type AppNavigation = NativeStackNavigationProp<RouteParams>;
