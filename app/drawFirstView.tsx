import type { ReactElement } from 'react';
import { renderToStaticMarkup } from 'react-dom/server';
import { AppRegistry } from 'react-native';
import {
  CHOICE_PREFIX,
  FIRST_VIEW_ID,
  type DrawFirstView,
} from '@/lib/links/firstView';
import { LinkPage } from '@/screens/links/LinkPage';
import { colors, radius, shadows, tones } from '@/theme';

// React Native's types lack what react-native-web adds for servers.
const registry = AppRegistry as typeof AppRegistry & {
  getApplication(name: string): { getStyleElement(): ReactElement };
};
registry.registerComponent('LinkPage', () => LinkPage);

const STYLE = `
#${FIRST_VIEW_ID}{position:fixed;inset:0;z-index:1;display:flex;background:${colors.page};padding:env(safe-area-inset-top) env(safe-area-inset-right) env(safe-area-inset-bottom) env(safe-area-inset-left)}
#${FIRST_VIEW_ID}~#root{visibility:hidden}
#${FIRST_VIEW_ID} [data-tapped]{box-shadow:inset 0 0 0 99px ${tones.orange.fill}}
#${FIRST_VIEW_ID}[data-choice]::after{content:'One more step. Loading…';position:absolute;left:50%;bottom:128px;transform:translateX(-50%);padding:12px 20px;border-radius:${radius.round}px;background:${colors.orange};color:${colors.onAccent};box-shadow:${shadows.toast};font-weight:700;white-space:nowrap;pointer-events:none;animation:stalled 0s 30s forwards}
@keyframes stalled{to{content:'Not sent yet. Check your connection.'}}`;

// Notes the last tap, and whether a finger is down, for `takeOver`.
const SCRIPT = `((view) => {
view.onpointerdown = () => view.toggleAttribute('data-pressed', true);
onpointerup = onpointercancel = () => setTimeout(() => view.removeAttribute('data-pressed'), 50);
view.onclick = ({ target }) => {
  const control = target.closest('[id^=${CHOICE_PREFIX}]:not([aria-disabled])');
  if (!control) return;
  view.querySelector('[data-tapped]')?.removeAttribute('data-tapped');
  control.toggleAttribute('data-tapped');
  view.dataset.choice = control.id.slice(${CHOICE_PREFIX.length});
};
})(document.currentScript.parentNode)`;

const ignore = () => {};

/** Runs in the web function: a link's page as the app will draw it, to read while the app downloads. */
export const drawFirstView: DrawFirstView = (link) => {
  const body = renderToStaticMarkup(
    <div id={FIRST_VIEW_ID} data-link={JSON.stringify(link)}>
      <script>{SCRIPT}</script>
      <LinkPage preview={link.preview} onChoose={ignore} />
    </div>,
  );
  const head = renderToStaticMarkup(
    <>
      {registry.getApplication('LinkPage').getStyleElement()}
      <style>{STYLE}</style>
    </>,
  );
  return { head, body };
};
