import {
  FIRST_VIEW_ID,
  SCROLLER_ID,
  type DrawnLink,
} from '@/lib/links/firstView';
import { createSignal } from '@/lib/signal';
import { keepChoice } from './openedLink';

const view = document.getElementById(FIRST_VIEW_ID);
const drawn: DrawnLink | null = JSON.parse(view?.dataset.link ?? 'null');

/** The link that the server drew this page for. */
export const drawnLink = () => drawn;

/** While it is, it may hold a tap that the app has yet to hear of. */
export const firstViewShown = createSignal(!!drawn);

const nextFrame = () => new Promise(requestAnimationFrame);

/** Uncovers the app, which by now has drawn the same page, and hands it the scroll position and any tap. */
export async function takeOver(): Promise<void> {
  if (!view || !drawn) return;
  // The app measures the safe area before it draws.
  await nextFrame();
  // A press that began on one view and ended on the other would be no tap on either.
  do await nextFrame();
  while ('pressed' in view.dataset);
  if (!view.isConnected) return;
  const top = document.getElementById(SCROLLER_ID)?.scrollTop;
  view.remove();
  const scroller = document.getElementById(SCROLLER_ID);
  if (scroller && top) scroller.scrollTop = top;
  if (view.dataset.choice) keepChoice(drawn.token, view.dataset.choice);
  firstViewShown.set(false);
}
