import {
  copyFileSync,
  existsSync,
  mkdirSync,
  readdirSync,
  readFileSync,
  rmSync,
} from 'node:fs';
import { basename, join } from 'node:path';
import { PROJECT_ID } from '../ports';
import { askEmulator, hubUrl } from './emulators';
import { authUrl, clockFile, localRoot } from './place';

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
  await askEmulator('POST', `${hubUrl}/_admin/export`, {
    path,
    initiatedBy: 'timer',
  });
  copyFileSync(clockFile, clockIn(path));
  for (const save of older) rmSync(save, { recursive: true, force: true });
}

/** The Auth emulator revokes the tokens of every account that it imports, which would sign everyone out. */
export async function restoreSessions(save: string): Promise<void> {
  const { users = [] } = JSON.parse(
    readFileSync(join(save, 'auth_export/accounts.json'), 'utf8'),
  );
  for (const { localId, validSince = '0' } of users)
    await askEmulator(
      'POST',
      `${authUrl}/identitytoolkit.googleapis.com/v1/projects/${PROJECT_ID}/accounts:update`,
      { localId, validSince },
    );
}
