import { html } from 'hono/html';
import {
  DELETE_ACCOUNT_PATH,
  DELETION,
  LEGAL_DOCUMENTS,
  type Passage,
} from '@/lib/account/legal';
import { createPages, page } from '../web/page';
import { unsubscribePages } from './unsubscribe';

const markup = (passages: Passage[]) =>
  html`${passages.map(
    ({ heading, text }) =>
      html`<h2>${heading}</h2>
        <p>${text}</p>`,
  )}`;

export const accountPages = createPages().get('/delete-account', (c) => {
  const { publicUrl, contactEmail } = c.env.settings;
  return c.html(
    page(
      'Delete your account',
      html`<p class="muted">
          You can do this here in your browser, with nothing to install. Sign
          in, see what money is still open, and confirm.
        </p>
        <a class="button" href="${publicUrl}/${DELETE_ACCOUNT_PATH}"
          >Continue to delete my account</a
        >
        ${markup(DELETION)}
        <p class="muted">If you cannot sign in, write to ${contactEmail}.</p>`,
    ),
  );
});

accountPages.route('/', unsubscribePages);

for (const { path, title, passages } of LEGAL_DOCUMENTS) {
  accountPages.get(path, (c) =>
    c.html(page(title, markup(passages(c.env.settings.contactEmail)))),
  );
}
