import { join } from 'node:path';
import { build } from 'esbuild';
import { FIRST_VIEW_FILE } from '@/lib/links/firstView';

const EXTENSIONS = ['.tsx', '.ts', '.js'];

/** The app's own link page, built for Node so that the web function can draw it. */
export async function bundleFirstView(folder: string) {
  await build({
    entryPoints: ['app/drawFirstView.tsx'],
    outfile: join(folder, FIRST_VIEW_FILE),
    bundle: true,
    minify: true,
    platform: 'node',
    target: 'node20',
    jsx: 'automatic',
    loader: { '.js': 'jsx' },
    mainFields: ['module', 'main'],
    resolveExtensions: [
      ...EXTENSIONS.map((each) => `.web${each}`),
      ...EXTENSIONS,
    ],
    alias: {
      'react-native': 'react-native-web',
      '@react-native/assets-registry/registry':
        'react-native-web/dist/modules/AssetRegistry',
    },
    define: { 'process.env.NODE_ENV': '"production"', __DEV__: 'false' },
  });
}
