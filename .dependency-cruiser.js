// Each shipped folder, and the folders of ours that it may import.
const MAY_IMPORT = {
  app: ['screens', 'components', 'hooks', 'services', 'utils', 'theme', 'lib'],
  screens: ['components', 'hooks', 'services', 'utils', 'theme', 'lib'],
  components: ['utils', 'theme', 'lib'],
  hooks: ['services', 'utils', 'lib'],
  services: ['lib'],
  utils: ['lib'],
  theme: [],
  lib: [],
  functions: ['lib', 'data'],
  data: [],
  scripts: ['lib', 'functions'],
};
const FOLDERS = [...Object.keys(MAY_IMPORT), 'dev', 'test'];

const layers = Object.entries(MAY_IMPORT).map(([folder, allowed]) => ({
  name: `${folder}-imports`,
  from: { path: `^${folder}/` },
  to: {
    path: FOLDERS.filter((f) => f !== folder && !allowed.includes(f)).map(
      (f) => `^${f}/`,
    ),
  },
}));

const circles = { name: 'no-circle', from: {}, to: { circular: true } };

module.exports = {
  forbidden: [circles, ...layers].map((rule) => ({
    severity: 'error',
    ...rule,
  })),
  options: {
    tsConfig: { fileName: 'tsconfig.json' },
    // Type imports count too.
    tsPreCompilationDeps: true,
    includeOnly: `^(${FOLDERS.join('|')})/`,
    exclude: '/(dist|public|\\.expo)/',
  },
};
