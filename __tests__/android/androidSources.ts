import fs from 'node:fs';
import path from 'node:path';

export const PROJECT_ROOT = path.resolve(__dirname, '../..');
export const MAIN_DIRECTORY = 'android/app/src/main';

export function readSource(relativePath: string) {
    return fs.readFileSync(path.join(PROJECT_ROOT, relativePath), 'utf8');
}

/** Returns paths relative to the project root. */
export function listFiles(directory: string, extension: string) {
    return fs
        .readdirSync(path.join(PROJECT_ROOT, directory), { recursive: true, encoding: 'utf8' })
        .filter(fileName => fileName.endsWith(extension))
        .map(fileName => path.join(directory, fileName));
}

/** Returns the capture groups of each match, joined with a slash. */
export function findMatches(source: string, pattern: RegExp) {
    return [...source.matchAll(pattern)].map(match => match.slice(1).join('/'));
}
