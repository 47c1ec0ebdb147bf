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

const waiting = createSignal<ReactNode[]>([]);

function present<Answer>(
  draw: (answer: (value: Answer) => void) => ReactNode,
): Promise<Answer> {
  return new Promise((resolve) => {
    const dialog = draw((value) => {
      waiting.set(waiting.get().filter((each) => each !== dialog));
      resolve(value);
    });
    waiting.set([...waiting.get(), dialog]);
  });
}

/** Resolves true only when the person chooses `yes`. */
export function askFirst({
  title,
  message,
  yes,
  no = 'Cancel',
  destructive,
}: Question) {
  return present<boolean>((answer) => (
    <Sheet
      key={title}
      title={title}
      onClose={() => answer(false)}
      footer={
        <Row>
          <Button grow kind="quiet" label={no} onPress={() => answer(false)} />
          <Button
            grow
            tone={destructive ? 'red' : 'orange'}
            label={yes}
            onPress={() => answer(true)}
          />
        </Row>
      }
    >
      <Text color="muted">{message}</Text>
    </Sheet>
  ));
}

/** A sheet of rarer actions. False entries are left out. */
export async function showMenu(title: string, items: (MenuItem | false)[]) {
  const chosen = await present<MenuItem | null>((answer) => (
    <Sheet key={title} title={title} onClose={() => answer(null)}>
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
    </Sheet>
  ));
  await chosen?.onPress();
}

/** Shows the waiting dialogs one at a time. They end with it, as at sign-out. */
export function Dialogs() {
  useEffect(() => () => waiting.set([]), []);
  return useSyncExternalStore(waiting.subscribe, waiting.get)[0];
}
