// Builds the Android release bundle to Hermes bytecode, and fails when it is too large or contains dev/ code.
import { execFileSync } from 'node:child_process';
import { mkdirSync, readFileSync, statSync } from 'node:fs';
import { relative, sep } from 'node:path';

const MAX_BYTECODE_SIZE = 2_400_000;
const HERMES_DIRECTORIES = { linux: 'linux64-bin', darwin: 'osx-bin', win32: 'win64-bin' };

const bundlePath = 'build/index.android.js';
const sourceMapPath = `${bundlePath}.map`;
const bytecodePath = 'build/index.android.hbc';

mkdirSync('build', { recursive: true });
execFileSync(
    process.execPath,
    [
        'node_modules/react-native/cli.js',
        'bundle',
        '--platform=android',
        '--dev=false',
        '--minify=false',
        '--entry-file=index.js',
        `--bundle-output=${bundlePath}`,
        `--sourcemap-output=${sourceMapPath}`,
    ],
    { stdio: 'inherit' },
);
execFileSync(
    `node_modules/hermes-compiler/hermesc/${HERMES_DIRECTORIES[process.platform]}/hermesc`,
    ['-O', '-w', '-emit-binary', '-output-source-map', '-out', bytecodePath, bundlePath],
    { stdio: 'inherit' },
);

const { sources } = JSON.parse(readFileSync(sourceMapPath, 'utf8'));
const devSources = sources.filter(source => relative('.', source).startsWith(`dev${sep}`));
if (devSources.length > 0) {
    throw new Error(`The release bundle contains dev/ sources: ${devSources.join(', ')}`);
}

const bytecodeSize = statSync(bytecodePath).size;
console.log(`${bytecodePath}: ${bytecodeSize} bytes from ${sources.length} modules`);
if (bytecodeSize > MAX_BYTECODE_SIZE) {
    throw new Error(`bytecodeSize ${bytecodeSize} exceeds MAX_BYTECODE_SIZE ${MAX_BYTECODE_SIZE}`);
}
