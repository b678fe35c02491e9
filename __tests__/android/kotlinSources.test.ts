import { findMatches, MAIN_DIRECTORY, readSource } from './androidSources';

const APP_DIRECTORY = `${MAIN_DIRECTORY}/java/com/stillglass`;
const CORE_DIRECTORY = 'android/core/src/main/kotlin/com/stillglass/core';

const spec = readSource('src/native/NativeOverlayControl.ts');
const moduleSource = readSource(`${APP_DIRECTORY}/bridge/OverlayControlModule.kt`);

function getEnumEntries(source: string, enumName: string) {
    const [body] = findMatches(source, new RegExp(`enum class ${enumName} \\{([^}]+)\\}`, 'g'));
    return findMatches(body, /^ {4}([A-Z_]+),$/gm);
}

test('the Kotlin module overrides every method of the TurboModule spec', () => {
    const specMethods = findMatches(spec, /^ {4}(\w+)\(/gm);

    expect(specMethods).toContain('applyAreas');
    expect(findMatches(moduleSource, /override fun (\w+)\(/g)).toEqual(expect.arrayContaining(specMethods));
});

test('the Kotlin module emits every event of the TurboModule spec', () => {
    const specEvents = findMatches(spec, /readonly on(\w+):/g);

    expect(specEvents).toContain('StateChanged');
    expect(findMatches(moduleSource, /emitOn(\w+)\(/g).sort()).toEqual(specEvents.sort());
});

test('Kotlin and TypeScript have the same error codes', () => {
    const kotlinCodes = getEnumEntries(readSource(`${CORE_DIRECTORY}/blocking/BlockingCommand.kt`), 'ErrorCode');
    const [typeSource] = findMatches(readSource('src/domain/errors.ts'), /type OverlayErrorCode =([^;]+);/g);

    expect(kotlinCodes).toEqual(findMatches(typeSource, /'([A-Z_]+)'/g));
});

test("each window flag of the core maps to Android's flag of the same name", () => {
    const flags = getEnumEntries(readSource(`${CORE_DIRECTORY}/overlay/OverlayWindow.kt`), 'WindowFlag');
    const hostSource = readSource(`${APP_DIRECTORY}/overlay/AndroidWindowHost.kt`);

    expect(flags).toContain('SPLIT_TOUCH');
    expect(findMatches(hostSource, /WindowFlag\.(\w+) -> WindowManager\.LayoutParams\.FLAG_\1$/gm)).toEqual(flags);
});

test('the core and the app use one Kotlin version', () => {
    const [appVersion] = findMatches(readSource('android/build.gradle'), /kotlinVersion = "(.+)"/g);

    expect(readSource('android/core/build.gradle')).toContain(`kotlinVersion = "${appVersion}"`);
});
