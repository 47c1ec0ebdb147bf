import { expect } from './phones';

export const byId = (page, id) =>
  page.getByTestId(id).filter({ visible: true });

/** Waits for these words in the panel that leads a money screen. */
export const stands = (page, words) =>
  expect(byId(page, 'standing')).toContainText(words);
