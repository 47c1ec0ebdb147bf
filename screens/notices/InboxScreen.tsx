import { useLinkTo } from '@react-navigation/native';
import { List, ListRow } from '@/components/List';
import { Screen } from '@/components/Screen';
import { Unloaded } from '@/components/Unloaded';
import { useInbox } from './useInbox';

export function InboxScreen() {
  const linkTo = useLinkTo();
  const { notices } = useInbox();
  return (
    <Screen title="Inbox">
      {notices.status === 'ready' ? (
        <List>
          {notices.data.map(({ id, title, body, path }) => (
            <ListRow
              key={id}
              title={title}
              hint={body}
              onPress={() => linkTo(path)}
            />
          ))}
        </List>
      ) : (
        <Unloaded state={notices} what="your inbox" />
      )}
    </Screen>
  );
}
