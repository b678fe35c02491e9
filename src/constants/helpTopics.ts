import type { LucideIcon } from 'lucide-react-native';
import CirclePause from 'lucide-react-native/icons/circle-pause';
import Hand from 'lucide-react-native/icons/hand';
import Keyboard from 'lucide-react-native/icons/keyboard';
import Landmark from 'lucide-react-native/icons/landmark';
import Layers from 'lucide-react-native/icons/layers';
import Lock from 'lucide-react-native/icons/lock';
import Mouse from 'lucide-react-native/icons/mouse';
import MoveHorizontal from 'lucide-react-native/icons/move-horizontal';
import PanelTop from 'lucide-react-native/icons/panel-top';
import Power from 'lucide-react-native/icons/power';
import ShieldOff from 'lucide-react-native/icons/shield-off';
import TabletSmartphone from 'lucide-react-native/icons/tablet-smartphone';

interface HelpTopic {
    icon: LucideIcon;
    title: string;
    answer: string;
}

export const HELP_SECTIONS: readonly { title: string; topics: readonly HelpTopic[] }[] = [
    {
        title: 'Getting unstuck',
        topics: [
            {
                icon: CirclePause,
                title: 'I need a spot that is blocked',
                answer: 'Pause from the notification, the quick settings tile or the floating button. You can also hold the Stillglass icon on your home screen and choose “Pause blocking”.',
            },
            {
                icon: Landmark,
                title: 'A payment or Allow button ignores me',
                answer: 'Some apps ignore every touch while anything is displayed over them, even the floating button. Tap “Turn off” in the notification to remove everything, and turn blocking on again afterwards.',
            },
            {
                icon: Hand,
                title: 'Nothing responds at all',
                answer: 'A ghost touch may be stuck down outside your areas. Turn the screen off and on to release it, then use “Find ghost touches” to see where it was.',
            },
            {
                icon: Power,
                title: 'Blocking didn’t return after a restart',
                answer: 'It returns after you first unlock the phone, if “Start after restart” is on. Some phones also need Stillglass allowed under Autostart, or its battery use set to Unrestricted.',
            },
            {
                icon: Layers,
                title: 'I can’t grant the permission',
                answer: 'If Grant opens a list of apps, pick Stillglass. If the switch is greyed out, open the App info of Stillglass, tap the three dots and choose “Allow restricted settings”. Most Android Go phones don’t offer this permission.',
            },
        ],
    },
    {
        title: 'What Android doesn’t allow',
        topics: [
            {
                icon: PanelTop,
                title: 'Places that are never covered',
                answer: 'The status bar, the navigation bar, the lock screen, the notification shade, your phone’s Settings and permission dialogs can’t be blocked by any app.',
            },
            {
                icon: ShieldOff,
                title: 'Banking and other secured apps',
                answer: 'These apps may hide your areas while they’re open, so ghost touches get through. Nothing is wrong with Stillglass, and blocking returns when you leave the app.',
            },
            {
                icon: Keyboard,
                title: 'The keyboard',
                answer: 'Most phones let areas cover the keyboard, and keys under an area stop working. A floating, one-handed or resized keyboard moves the keys out of the way.',
            },
            {
                icon: MoveHorizontal,
                title: 'Swipes and the Back gesture',
                answer: 'A swipe that starts outside an area isn’t blocked when it crosses one. A Back swipe at the edge of the screen may still get through; three-button navigation avoids that.',
            },
            {
                icon: Mouse,
                title: 'A mouse, and TalkBack',
                answer: 'Mouse clicks inside an area are blocked too. TalkBack may notice ghost touches before an area can absorb them.',
            },
            {
                icon: TabletSmartphone,
                title: 'Folding phones',
                answer: 'Your areas belong to the screen you drew them on, and nothing is blocked on the other one. To switch screens, delete all areas and draw new ones there.',
            },
        ],
    },
    {
        title: 'Privacy',
        topics: [
            {
                icon: Lock,
                title: 'What Stillglass stores',
                answer: 'Your areas and settings, your last 5 detection runs, and 30 days of counts of blocked touches. It can’t see what is on your screen and has no internet access, so nothing leaves this phone.',
            },
        ],
    },
];
