import { useEffect, useSyncExternalStore, type ReactNode } from 'react';
import { createSignal } from '@/lib/signal';
import { Button } from './Button';
import type { IconName } from './Icon';
import { Row } from './Layout';
import { List, ListRow } from './List';
import { Sheet } from './Sheet';
import { Text } from './Text';

type Question = {
  title: string;
  message: string;
  yes: string;
  no?: string;
  destructive?: boolean;
};

export type MenuItem = {
  label: string;
  icon: IconName;
  hint?: string;
  destructive?: boolean;
  onPress(): unknown;
};

type Dialog = { sheet: ReactNode; cancel(): void };

const waiting = createSignal<Dialog[]>([]);

/** Resolves undefined when closed with no answer. */
function present<Answer>(
  title: string,
  draw: (answer: (value: Answer) => void) => {
    children: ReactNode;
    footer?: ReactNode;
  },
): Promise<Answer | undefined> {
  return new Promise((resolve) => {
    function answer(value?: Answer) {
      waiting.set(waiting.get().filter((each) => each.sheet !== sheet));
      resolve(value);
    }
    const cancel = () => answer();
    const sheet = (
      <Sheet key={title} title={title} onClose={cancel} {...draw(answer)} />
    );
    waiting.set([...waiting.get(), { sheet, cancel }]);
  });
}

export const cancelDialogs = () =>
  waiting.get().forEach(({ cancel }) => cancel());

/** Resolves true only when the person chooses `yes`. */
export async function askFirst({
  title,
  message,
  yes,
  no = 'Cancel',
  destructive,
}: Question) {
  const agreed = await present<boolean>(title, (answer) => ({
    children: <Text color="muted">{message}</Text>,
    footer: (
      <Row>
        <Button grow kind="quiet" label={no} onPress={() => answer(false)} />
        <Button
          grow
          tone={destructive ? 'red' : 'orange'}
          label={yes}
          onPress={() => answer(true)}
        />
      </Row>
    ),
  }));
  return agreed === true;
}

/** A sheet of rarer actions. False entries are left out. */
export async function showMenu(title: string, items: (MenuItem | false)[]) {
  const chosen = await present<MenuItem>(title, (answer) => ({
    children: (
      <List>
        {items
          .filter((item) => item !== false)
          .map((item, index) => (
            <ListRow
              key={index}
              title={item.label}
              hint={item.hint}
              icon={item.icon}
              color={item.destructive ? 'red' : undefined}
              trailing={null}
              onPress={() => answer(item)}
            />
          ))}
      </List>
    ),
  }));
  await chosen?.onPress();
}

/** Shows the waiting dialogs one at a time. They end with it, as at sign-out. */
export function Dialogs() {
  useEffect(() => cancelDialogs, []);
  return useSyncExternalStore(waiting.subscribe, waiting.get)[0]?.sheet;
}
