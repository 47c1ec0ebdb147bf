import { readFile } from 'node:fs/promises';
import { join } from 'node:path';
import type { Server } from '../core/server';
import type { Markup } from './page';

/** The page that loads the app, with any further tags for its head. */
export async function appShell(server: Server, head?: Markup): Promise<string> {
  const shell = await readFile(
    join(server.settings.webRoot, 'index.html'),
    'utf8',
  );
  const tags = (await head) ?? '';
  return shell.replace('</head>', () => `${tags}</head>`);
}
