import { exitOnFailure } from '@/scripts/exitOnFailure';
import { buildLocalApp } from './stack/build';

buildLocalApp().then(
  () =>
    console.log(
      'Rebuilt the app: reload the page. For a change to the functions or rules, restart npm start.',
    ),
  exitOnFailure,
);
