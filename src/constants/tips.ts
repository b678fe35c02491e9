import type { LucideIcon } from 'lucide-react-native';
import Download from 'lucide-react-native/icons/download';
import Droplets from 'lucide-react-native/icons/droplets';
import Layers2 from 'lucide-react-native/icons/layers-2';
import PlugZap from 'lucide-react-native/icons/plug-zap';
import Power from 'lucide-react-native/icons/power';
import RotateCcw from 'lucide-react-native/icons/rotate-ccw';
import Smartphone from 'lucide-react-native/icons/smartphone';
import ThermometerSun from 'lucide-react-native/icons/thermometer-sun';

export type TipId = 'charger' | 'protector' | 'moisture' | 'case' | 'heat' | 'screenOff' | 'restart' | 'update';

interface Tip {
    id: TipId;
    icon: LucideIcon;
    title: string;
    cause: string;
    check: string;
    /** A detection run shows whether the check helped. */
    offersRun: boolean;
}

export const TIPS: readonly Tip[] = [
    {
        id: 'charger',
        icon: PlugZap,
        title: 'Charger',
        cause: 'Cheap or worn chargers add electrical noise.',
        check: 'Unplug the phone and run a 1-minute check. Plug it in and run another. If touches appear only when plugged in, change the charger and cable.',
        offersRun: true,
    },
    {
        id: 'protector',
        icon: Layers2,
        title: 'Screen protector',
        cause: 'A lifted edge or trapped dust can act like a finger.',
        check: 'Look for bubbles, cracks and lifted corners near the faulty patch. Peel the protector off, wipe the glass and check again.',
        offersRun: true,
    },
    {
        id: 'moisture',
        icon: Droplets,
        title: 'Moisture',
        cause: 'Water, sweat and grease conduct like skin.',
        check: 'Turn the screen off and wipe it with a dry, soft cloth, right up to the edges. If the phone got wet, switch it off and let it dry for a day.',
        offersRun: true,
    },
    {
        id: 'case',
        icon: Smartphone,
        title: 'Case pressure',
        cause: 'A tight case can bend the glass at its edges.',
        check: 'Take the case off and check again. If the screen or the back is lifting, stop charging and have the battery looked at: it may be swollen.',
        offersRun: true,
    },
    {
        id: 'heat',
        icon: ThermometerSun,
        title: 'Heat',
        cause: 'A hot screen can misread touches.',
        check: 'Unplug the phone, move it out of the sun and let it cool for 15 minutes. Note whether the touches come back during games, navigation or charging.',
        offersRun: true,
    },
    {
        id: 'screenOff',
        icon: Power,
        title: 'Turn the screen off and on',
        cause: 'This resets the touch sensor on many phones.',
        check: 'Press the power button, wait 5 seconds without touching the glass, then press it again. This often frees a touch that is stuck.',
        offersRun: false,
    },
    {
        id: 'restart',
        icon: RotateCcw,
        title: 'Restart and safe mode',
        cause: 'Find out whether an app is the cause.',
        check: 'Restart the phone. If the touches return, open the power menu and hold “Power off” to enter safe mode. Stillglass doesn’t run there. If the touches stop, remove the apps you installed most recently.',
        offersRun: false,
    },
    {
        id: 'update',
        icon: Download,
        title: 'Software update',
        cause: 'Updates sometimes retune the touch sensor.',
        check: 'Open your phone’s Settings, search for “update” and install what is offered. If the trouble began right after an update, tell the phone’s maker.',
        offersRun: false,
    },
];
