import { buildLocalApp, buildLocalFunctions } from './stack/build';

// The running emulators notice the new files by themselves.
void Promise.all([buildLocalFunctions(), buildLocalApp()]).then(() =>
  console.log('Rebuilt. Reload the page.'),
);
