import type { ReactElement } from 'react';
import type { PermissionKind } from '../../src/domain/blockingStatus';
import type { SystemPage } from '../fakeOverlayControl';
import { fake, setForeground } from './device';
import { SwitchRow } from './SwitchRow';

const PERMISSION_LABELS = { overlay: 'Allow display over other apps', notifications: 'Allow notifications' };

const PAGES: Record<SystemPage, { title: string; description: string; permissionKinds: PermissionKind[] }> = {
    overlay: {
        title: 'Display over other apps',
        description: 'Allow Stillglass to display on top of other apps you’re using.',
        permissionKinds: ['overlay'],
    },
    notifications: {
        title: 'Notifications',
        description: 'Allow Stillglass to send you notifications.',
        permissionKinds: ['notifications'],
    },
    statusNotification: {
        title: 'Status notification',
        description: 'Choose whether the Stillglass notification is shown.',
        permissionKinds: ['notifications'],
    },
    appInfo: {
        title: 'App info',
        description: 'On a phone, this page also has “Allow restricted settings” in its menu.',
        permissionKinds: ['overlay', 'notifications'],
    },
    battery: {
        title: 'Battery',
        description: 'On a phone, you can give Stillglass unrestricted battery use here.',
        permissionKinds: [],
    },
};

export function SystemSettings({ page }: { page: SystemPage }): ReactElement {
    const { title, description, permissionKinds } = PAGES[page];
    return (
        <section className="stand-in" aria-label="Android settings">
            <h2>Preview stand-in for Android settings</h2>
            <h1>{title}</h1>
            <p>{description}</p>
            {permissionKinds.map(kind => (
                <SwitchRow
                    key={kind}
                    label={PERMISSION_LABELS[kind]}
                    isChecked={fake.getSnapshot().permissions[kind]}
                    onChange={isGranted => fake.setPermissions({ [kind]: isGranted })}
                />
            ))}
            <button className="primary" onClick={() => setForeground('app')}>
                Return to Stillglass
            </button>
        </section>
    );
}
