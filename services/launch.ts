import uuid from 'react-native-uuid';
import type { Launch } from './data/ports';

/** A phone runs one copy of the app, so every other launch has ended. */
export const beginLaunch = (): Launch => ({
  id: uuid.v4(),
  afterEndOf: (_otherId, takeOver) => takeOver(),
  end: () => {},
});
