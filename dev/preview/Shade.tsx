import Ghost from 'lucide-react-native/icons/ghost';
import { type ReactElement, useEffect, useState } from 'react';
import { getNavigationMode } from '../fake/deviceState';
import type { NotificationAction } from '../fake/systemUi';
import { createSampleSeed, FAULT_REGIONS, type FaultKind } from '../sampleData';
import { createSeed } from '../seed';
import { playFault } from './captureInput';
import { fake, loadSeed, rebootPhone, setForeground, updateDisplay } from './device';
import { SwitchRow } from './SwitchRow';

function ResumeCountdown({ resumeAtMs }: { resumeAtMs: number }): ReactElement {
    const [nowMs, setNowMs] = useState(Date.now);
    useEffect(() => {
        const timer = setInterval(() => setNowMs(Date.now()), 250);
        return () => clearInterval(timer);
    }, []);
    return <p>Resumes in {Math.ceil((resumeAtMs - nowMs) / 1000)} s</p>;
}

/** The quick settings tile and the notification, followed by the controls of the simulated phone. */
export function Shade({ onClose }: { onClose: () => void }): ReactElement {
    const { displayGeometry, isCharging, permissions, status } = fake.getSnapshot();
    const tileState = fake.getTileState();
    const notification = fake.getNotification();

    function showApp(): void {
        onClose();
        setForeground('app');
    }

    function tapAction(action: NotificationAction): void {
        if (action === 'Open') {
            showApp();
        } else {
            fake.tapNotificationAction(action);
        }
    }

    function renderControl(label: string, runControl: () => void, isEnabled = true): ReactElement {
        const handleClick = (): void => {
            onClose();
            runControl();
        };
        return (
            <button key={label} disabled={!isEnabled} onClick={handleClick}>
                {label}
            </button>
        );
    }

    return (
        <div
            className="scrim"
            style={{ bottom: displayGeometry.insets.bottom / displayGeometry.density }}
            onClick={event => event.target === event.currentTarget && onClose()}>
            <section className="stand-in shade" aria-label="Shade">
                {fake.capture !== null && (
                    <>
                        <h2>Play ghost touches</h2>
                        <div className="controls">
                            {(Object.keys(FAULT_REGIONS) as FaultKind[]).map(kind =>
                                renderControl(kind, () => playFault(kind)),
                            )}
                        </div>
                        <h2>End the run</h2>
                        <div className="controls">
                            {renderControl('Finish run now', () => fake.endCapture('deadline'))}
                            {renderControl('Press volume button', () => fake.endCapture('volumeKey'))}
                            {renderControl('Interrupt with a call', () => fake.endCapture('interrupted'))}
                        </div>
                    </>
                )}
                <h2>Tile and notification</h2>
                <button
                    className="tile"
                    aria-label={`Tile: ${tileState}`}
                    data-state={tileState}
                    disabled={tileState === 'Unavailable'}
                    onClick={() => fake.tapTile() !== null && showApp()}>
                    <Ghost size={20} /> <b>Stillglass</b> {tileState}
                </button>
                {notification === null ? (
                    <p className="card">
                        {permissions.notifications ? 'No notifications' : 'Notifications are not allowed'}
                    </p>
                ) : (
                    <article className="card" aria-label="Notification">
                        <p>Stillglass</p>
                        <h3>{notification.title}</h3>
                        <p>{notification.text}</p>
                        {status.resumeAtMs !== null && <ResumeCountdown resumeAtMs={status.resumeAtMs} />}
                        {notification.actions.map(action => (
                            <button key={action} onClick={() => tapAction(action)}>
                                {action}
                            </button>
                        ))}
                    </article>
                )}
                <h2>Simulate the phone</h2>
                <div className="controls">
                    {renderControl('Reboot', rebootPhone)}
                    {renderControl('Revoke permission', () => fake.revokePermission(), permissions.overlay)}
                    {renderControl('Crash service', () => fake.crashService(), status.state !== 'off')}
                    {renderControl(
                        'Shortcut: Pause blocking',
                        () => fake.tapLauncherShortcut(),
                        status.state === 'active',
                    )}
                </div>
                <SwitchRow
                    label="Charging"
                    isChecked={isCharging}
                    onChange={isChecked => fake.updateState({ isCharging: isChecked })}
                />
                <SwitchRow
                    label="Gesture navigation"
                    isChecked={getNavigationMode(displayGeometry) === 'gestures'}
                    onChange={isChecked => updateDisplay(isChecked ? 'gestures' : 'buttons')}
                />
                <h2>Replace all data</h2>
                <div className="controls">
                    {renderControl('Load sample data', () => loadSeed(createSampleSeed(displayGeometry)))}
                    {renderControl('Fresh install', () =>
                        loadSeed(createSeed({ isFreshInstall: true, displayGeometry })),
                    )}
                </div>
            </section>
        </div>
    );
}
