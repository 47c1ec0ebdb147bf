import { readFile } from 'node:fs/promises';
import { join } from 'node:path';
import type { Server } from '../core/server';

/** The page that loads the app, with any further markup for its head and body. */
export async function appShell(
  server: Server,
  { head = '', body = '' } = {},
): Promise<string> {
  const shell = await readFile(
    join(server.settings.webRoot, 'index.html'),
    'utf8',
  );
  return shell.replace(/<\/head>\s*<body>/, (seam) => head + seam + body);
}
