import type { LinkPreview } from './preview';

// What the build, the web function and the app agree on about a link's first view.

/** Beside the web app's files, and never served. It exports `drawFirstView`. */
export const FIRST_VIEW_FILE = 'firstView.cjs';

export const FIRST_VIEW_ID = 'first-view';
export const SCROLLER_ID = 'link-page';
/** A control's element id is this and then its choice's id. */
export const CHOICE_PREFIX = 'choice-';

/** Sent with the page, so that the app need not ask again. */
export type DrawnLink = {
  token: string;
  planId?: string;
  preview: LinkPreview;
};

export type DrawFirstView = (link: DrawnLink) => { head: string; body: string };
