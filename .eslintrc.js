/** The directories under src/ that each directory may import, besides itself. */
const ALLOWED_IMPORTS = {
    navigation: ['screens', 'hooks', 'context', 'components', 'theme', 'constants', 'domain'],
    screens: ['hooks', 'context', 'components', 'theme', 'constants', 'domain'],
    hooks: ['context', 'storage', 'native', 'components', 'theme', 'constants', 'domain'],
    context: ['storage', 'native', 'theme', 'constants', 'domain'],
    components: ['theme', 'domain'],
    storage: ['domain'],
    native: ['domain'],
    constants: ['domain'],
    theme: ['domain'],
    domain: [],
};

const ICON_BARREL = {
    name: 'lucide-react-native',
    message: 'Import each icon from lucide-react-native/icons/<name>; the barrel doubles the bytecode size.',
    allowTypeImports: true,
};

function createLayerOverride([directory, allowedDirectories]) {
    const forbiddenDirectories = [...Object.keys(ALLOWED_IMPORTS), 'dev'].filter(
        name => name !== directory && !allowedDirectories.includes(name),
    );
    const forbiddenPackages = directory === 'domain' ? ['react', 'react-native'] : [];
    return {
        files: [`src/${directory}/**`],
        rules: {
            '@typescript-eslint/no-restricted-imports': [
                'error',
                {
                    paths: [ICON_BARREL, ...forbiddenPackages],
                    patterns: [
                        {
                            group: forbiddenDirectories.flatMap(name =>
                                ['../', '../../', '../../../'].map(prefix => `${prefix}${name}`),
                            ),
                            message: `src/${directory} may import only: ${allowedDirectories.join(', ') || 'itself'}.`,
                        },
                    ],
                },
            ],
        },
    };
}

module.exports = {
    root: true,
    extends: '@react-native',
    ignorePatterns: ['build/', '/android/', 'test-results/', '.ci/', '!.*.js'],
    rules: {
        'no-void': ['error', { allowAsStatement: true }],
        // Paper takes icons as render props.
        'react/no-unstable-nested-components': ['error', { allowAsProps: true }],
    },
    overrides: [
        { files: ['*.mjs', '*.mts'], parser: '@typescript-eslint/parser' },
        {
            files: ['App.tsx', 'src/**', 'dev/**', 'benchmarks/**'],
            rules: { '@typescript-eslint/explicit-function-return-type': ['error', { allowExpressions: true }] },
        },
        ...Object.entries(ALLOWED_IMPORTS).map(createLayerOverride),
    ],
};
