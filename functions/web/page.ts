import { readFile } from 'node:fs/promises';
import { join } from 'node:path';
import { Hono } from 'hono';
import { html, raw } from 'hono/html';
import type { Server } from '../core/server';

type Markup = ReturnType<typeof html>;

/** A set of web routes, each of which finds the server in `c.env`. */
export const createPages = () => new Hono<{ Bindings: Server }>();

const STYLE = `
  :root { color-scheme: dark; }
  * { box-sizing: border-box; }
  body { margin: 0; background: #0B0F14; color: #F8FAFC; font: 16px/1.5 -apple-system, BlinkMacSystemFont, 'Segoe UI', Roboto, sans-serif; overflow-wrap: anywhere; }
  main { max-width: 560px; margin: 0 auto; padding: 24px 16px 40px; }
  h1 { font-size: 28px; line-height: 1.2; font-weight: 800; letter-spacing: -0.5px; margin: 8px 0 12px; }
  h2 { font-size: 18px; font-weight: 800; margin: 24px 0 8px; }
  a { color: #7DD3FC; }
  img { max-width: 100%; border-radius: 12px; }
  .brand { color: #FF7A00; font-size: 12px; font-weight: 800; letter-spacing: 1px; text-transform: uppercase; }
  .muted { color: #9CA3AF; }
  .card { background: #11161F; border: 1px solid #232A35; border-radius: 20px; padding: 16px; margin: 12px 0; }
  .row { display: flex; justify-content: space-between; gap: 16px; padding: 6px 0; }
  .button { display: block; width: 100%; margin-top: 12px; padding: 14px; border: 0; border-radius: 14px; background: #FF7A00; color: #0B0F14; font: inherit; font-weight: 800; text-align: center; text-decoration: none; cursor: pointer; }
  .button.quiet { background: #1F2937; color: #F8FAFC; }
`;

/** A page for people without the app. Hono's `html` escapes whatever is put into it. */
export function page(title: string, body: Markup): Markup {
  return html`<!doctype html>
    <html lang="en">
      <head>
        <meta charset="utf-8" />
        <meta name="viewport" content="width=device-width, initial-scale=1" />
        <title>${title} · Salusalo</title>
        <style>
          ${raw(STYLE)}
        </style>
      </head>
      <body>
        <main>
          <div class="brand">Salusalo</div>
          <h1>${title}</h1>
          ${body}
        </main>
      </body>
    </html>`;
}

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
