import { findMatches, listFiles, MAIN_DIRECTORY, readSource } from './androidSources';

const KOTLIN_DIRECTORY = `${MAIN_DIRECTORY}/java/com/stillglass`;
const COMPONENT_PATTERN =
    /^package com\.stillglass(\S*)$[^]*?^class (\w+) :\s+(?:Application|ReactActivity|Activity|Service|TileService|BroadcastReceiver)\(/gm;

const manifest = readSource(`${MAIN_DIRECTORY}/AndroidManifest.xml`);
const manifestClasses = findMatches(manifest, /android:name="(\.[\w.]+)"/g);

test('the manifest names exactly the components that the Kotlin sources declare', () => {
    const declaredClasses = listFiles(KOTLIN_DIRECTORY, '.kt')
        .flatMap(filePath => findMatches(readSource(filePath), COMPONENT_PATTERN))
        .map(name => name.replace('/', '.'));

    expect(manifestClasses).toContain('.MainActivity');
    expect([...manifestClasses].sort()).toEqual(declaredClasses.sort());
});

test('the app asks for five permissions, without INTERNET or WAKE_LOCK', () => {
    expect(findMatches(manifest, /<uses-permission android:name="android\.permission\.(\w+)"/g)).toEqual([
        'SYSTEM_ALERT_WINDOW',
        'FOREGROUND_SERVICE',
        'FOREGROUND_SERVICE_SPECIAL_USE',
        'POST_NOTIFICATIONS',
        'RECEIVE_BOOT_COMPLETED',
    ]);
});

test('the release build removes an INTERNET permission that a library adds', () => {
    expect(readSource('android/app/src/release/AndroidManifest.xml')).toMatch(/INTERNET"\s+tools:node="remove"/);
});

test('backup is off', () => {
    expect(manifest).toContain('android:allowBackup="false"');
});

test.each(['cloud-backup', 'device-transfer'])('%s excludes every storage domain', section => {
    const rules = readSource(`${MAIN_DIRECTORY}/res/xml/data_extraction_rules.xml`);
    const [sectionRules] = findMatches(rules, new RegExp(`<${section}>([^]*)</${section}>`, 'g'));

    expect(findMatches(sectionRules, /<exclude domain="(\w+)"/g)).toEqual([
        'root',
        'file',
        'database',
        'sharedpref',
        'external',
    ]);
});

test('the launcher shortcut sends the pause action to a declared activity', () => {
    const shortcuts = readSource(`${MAIN_DIRECTORY}/res/xml/shortcuts.xml`);
    const [actionPrefix] = findMatches(
        readSource(`${KOTLIN_DIRECTORY}/controls/ControlIntents.kt`),
        /ACTION_PREFIX = "(.+)"/g,
    );
    const [targetClass] = findMatches(shortcuts, /targetClass="com\.stillglass(.+)"/g);

    expect(shortcuts).toContain(`android:action="${actionPrefix}PAUSE"`);
    expect(manifestClasses).toContain(targetClass);
});

test('the activity starts the component that index.js registers', () => {
    const { name } = JSON.parse(readSource('app.json'));

    expect(readSource(`${KOTLIN_DIRECTORY}/MainActivity.kt`)).toContain(`getMainComponentName(): String = "${name}"`);
});
