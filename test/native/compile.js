const { transformSync } = require('esbuild');

/** A Jest transformer. */
exports.process = (source, sourcefile) =>
  transformSync(source, {
    sourcefile,
    loader: /\.(tsx?)$/.exec(sourcefile)?.[1] ?? 'jsx',
    jsx: 'automatic',
    format: 'cjs',
    supported: { 'dynamic-import': false },
    sourcemap: !sourcefile.includes('node_modules'),
  });
