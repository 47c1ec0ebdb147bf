import {
  createContext,
  use,
  useDeferredValue,
  useMemo,
  type ReactNode,
} from 'react';
import { applyClaims } from '@/lib/bills/table';
import type { EditorStart } from '../../routes';
import type { Draft } from './useDraft';

export type SheetName =
  | 'breakdown'
  | 'details'
  | 'diners'
  | 'guests'
  | 'paidBy'
  | 'photo'
  | 'preview'
  | 'table';

/** The draft on screen, and the ways around that screen. */
export type OpenDraft = Draft & {
  showSheet(name: SheetName | null): void;
  showLine(lineId: string): void;
  openEditor(start?: EditorStart): void;
  /** Someone has gone looking for what blocks the bill, so those lines stand out. */
  pointingOut: boolean;
};

// Contexts, so that a claim redraws the visible rows and not the list that holds them.
const Urgent = createContext<OpenDraft | null>(null);
const Deferred = createContext<OpenDraft | null>(null);

type Props = { draft: OpenDraft; children: ReactNode };

export function OpenDraftProvider({ draft, children }: Props) {
  const deferred = useDeferredValue(draft);
  return (
    <Urgent value={draft}>
      <Deferred value={deferred}>{children}</Deferred>
    </Urgent>
  );
}

/**
 * The lines are `urgent`: they show a claim before any total is worked out.
 * Not for a Sheet's children, which a phone draws outside the screen.
 */
export function useOpenDraft({ urgent = false } = {}): OpenDraft {
  const draft = use(urgent ? Urgent : Deferred);
  if (!draft) throw new Error('No draft is open.');
  return draft;
}

/** Every line with its claims, for whatever shows an amount. */
export const useTable = ({ bill, claims }: Draft) =>
  useMemo(() => applyClaims(bill, claims), [bill, claims]);

export type DraftSheetProps = { draft: OpenDraft; onClose(): void };
