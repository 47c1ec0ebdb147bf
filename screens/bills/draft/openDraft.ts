import { createContext, use } from 'react';
import type { EditorStart } from '../routes';
import type { Draft } from './useDraft';

export type SheetName =
  | 'breakdown'
  | 'diners'
  | 'photo'
  | 'preview'
  | 'progress'
  | 'rename'
  | 'whoPays';

/** The draft on screen, and the ways around that screen. */
export type OpenDraft = Draft & {
  showSheet(name: SheetName | null): void;
  showLine(lineId: string): void;
  openEditor(start?: EditorStart): void;
  /** Someone has gone looking for what blocks the bill, so those lines stand out. */
  pointingOut: boolean;
};

// A context, so that a claim redraws the visible rows and not the list that holds them.
export const OpenDraftContext = createContext<OpenDraft | null>(null);

/** Not for a Sheet's children, which a phone draws outside the screen. */
export function useOpenDraft(): OpenDraft {
  const draft = use(OpenDraftContext);
  if (!draft) throw new Error('No draft is open.');
  return draft;
}

export type DraftSheetProps = { draft: OpenDraft; onClose(): void };
