import path from 'node:path';
import { findMatches, listFiles, MAIN_DIRECTORY, PROJECT_ROOT, readSource } from './androidSources';

const xmlPaths = listFiles(MAIN_DIRECTORY, '.xml');

function getDeclaredResources(filePath: string) {
    const [resourceType] = path.basename(path.dirname(filePath)).split('-');
    return resourceType === 'values'
        ? findMatches(readSource(filePath), /<(string|plurals|color|bool|style) name="(\w+)"/g)
        : [`${resourceType}/${path.basename(filePath, '.xml')}`];
}

const declaredResources = listFiles(`${MAIN_DIRECTORY}/res`, '.xml').flatMap(getDeclaredResources);
const referencedResources = [
    ...listFiles(MAIN_DIRECTORY, '.kt').flatMap(filePath => findMatches(readSource(filePath), /\bR\.(\w+)\.(\w+)/g)),
    // AppCompat declares the resources that begin with abc_.
    ...xmlPaths.flatMap(filePath => findMatches(readSource(filePath), /[">]@(\w+)\/(?!abc_)(\w+)/g)),
];

test('every R.* and @resource reference is declared', () => {
    expect(referencedResources).toEqual(expect.arrayContaining(['string/action_pause', 'mipmap/ic_launcher']));
    expect(referencedResources.filter(name => !declaredResources.includes(name))).toEqual([]);
});

test('every declared resource is referenced', () => {
    expect(declaredResources.filter(name => !referencedResources.includes(name))).toEqual([]);
});

test('no string has a bare apostrophe, which the resource compiler rejects', () => {
    expect(readSource(`${MAIN_DIRECTORY}/res/values/strings.xml`)).not.toMatch(/[^\\]'/);
});

test.each([
    ['values', '#F5F6F8'],
    ['values-night', '#0B0C0E'],
])('the launch window in %s has the page color of the JavaScript theme', (directory, pageColor) => {
    expect(readSource(`${MAIN_DIRECTORY}/res/${directory}/colors.xml`)).toContain(`"page">${pageColor}<`);
    expect(readSource('src/theme/palette.ts')).toContain(pageColor);
});

test('Gradle packages the four fonts under assets/fonts', () => {
    const [assetDirectory] = findMatches(readSource('android/app/build.gradle'), /assets\.srcDir\("(.+)"\)/g);
    const fontDirectory = path.relative(
        PROJECT_ROOT,
        path.resolve(PROJECT_ROOT, 'android/app', assetDirectory, 'fonts'),
    );

    expect(
        listFiles(fontDirectory, '.ttf')
            .map(filePath => path.basename(filePath, '.ttf'))
            .sort(),
    ).toEqual(['Inter-Bold', 'Inter-Medium', 'Inter-Regular', 'Inter-SemiBold']);
});
