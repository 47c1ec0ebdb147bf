import {
  copyFileSync,
  existsSync,
  mkdirSync,
  readdirSync,
  rmSync,
} from 'node:fs';
import { basename, join } from 'node:path';
import { hubUrl } from './emulators';
import { clockFile, localRoot } from './place';

const SAVES = join(localRoot, 'data');

/** Written last, so it also marks a save as whole. */
export const clockIn = (save: string) => join(save, basename(clockFile));

function listSaves(): string[] {
  mkdirSync(SAVES, { recursive: true });
  return readdirSync(SAVES)
    .sort()
    .map((name) => join(SAVES, name));
}

export const newestSave = () =>
  listSaves().findLast((save) => existsSync(clockIn(save)));

/** The older save goes only once the new one is whole, so a kill at any moment leaves one. */
export async function saveData(): Promise<void> {
  const older = listSaves();
  const path = join(SAVES, String(Date.now()));
  const response = await fetch(`${hubUrl}/_admin/export`, {
    method: 'POST',
    headers: { 'Content-Type': 'application/json' },
    body: JSON.stringify({ path, initiatedBy: 'timer' }),
  });
  if (!response.ok)
    throw new Error(`The local data was not saved: ${await response.text()}`);
  copyFileSync(clockFile, clockIn(path));
  for (const save of older) rmSync(save, { recursive: true, force: true });
}
