import { defineConfig } from 'vite';
import packageJson from '../package.json' with { type: 'json' };

const EXTENSIONS = ['.web.tsx', '.web.ts', '.web.mjs', '.web.js', '.tsx', '.ts', '.mjs', '.js', '.json'];
/** Served unbundled: each icon is its own entry point, and a newly discovered entry point reloads the page. */
const ICON_PACKAGE = 'lucide-react-native';
/** Set by e2e/playwright.config.ts. Such a server ignores edits and shares no cache with another server. */
const e2ePort = process.env.E2E_PORT;

export default defineConfig({
    root: import.meta.dirname,
    cacheDir: `../node_modules/.vite/${e2ePort ?? 'dev'}`,
    define: { __DEV__: 'true', global: 'globalThis' },
    resolve: { alias: { 'react-native': 'react-native-web' }, extensions: EXTENSIONS },
    optimizeDeps: {
        include: [...Object.keys(packageJson.dependencies).filter(name => name !== ICON_PACKAGE), 'react-dom/client'],
        exclude: [ICON_PACKAGE],
        rolldownOptions: { resolve: { extensions: EXTENSIONS } },
    },
    server: { host: '127.0.0.1', ...(e2ePort && { hmr: false, watch: null }) },
});
