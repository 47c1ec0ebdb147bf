import { FlashList } from '@shopify/flash-list';
import { useState } from 'react';
import { StyleSheet } from 'react-native';
import { Column, Divider } from '@/components/Layout';
import { Screen } from '@/components/Screen';
import { StatePanel } from '@/components/StatePanel';
import { TextField } from '@/components/TextField';
import { Unloaded } from '@/components/Unloaded';
import { useLive } from '@/hooks/useLive';
import { organizerFirst } from '@/lib/groups/group';
import { plainName } from '@/lib/groups/names';
import { groupDoc } from '@/lib/groups/refs';
import { allOf } from '@/lib/loadable';
import { countOf } from '@/lib/text';
import { colors, radius, space } from '@/theme';
import type { ScreenProps } from '../routes';
import { MemberRow } from './MembersSection';

export function MembersScreen({ route }: ScreenProps<'Members'>) {
  const loaded = allOf({ group: useLive(groupDoc(route.params.groupId)) });
  const [wanted, setWanted] = useState('');
  if (loaded.status !== 'ready')
    return (
      <Screen title="Members">
        <Unloaded state={loaded} what="this group" />
      </Screen>
    );
  const { group } = loaded.data;
  const found = organizerFirst(group).filter(({ name }) =>
    plainName(name).includes(plainName(wanted)),
  );
  return (
    <Screen
      list
      title={countOf(group.memberIds.length, 'member')}
      subtitle={group.name}
    >
      <Column grow style={styles.page}>
        <TextField
          label="Find a member"
          placeholder="Find a member"
          hideLabel
          icon="search"
          autoCorrect={false}
          value={wanted}
          onChangeText={setWanted}
        />
        {found.length > 0 ? (
          <FlashList
            data={found}
            keyExtractor={({ id }) => id}
            renderItem={({ item }) => <MemberRow group={group} member={item} />}
            ItemSeparatorComponent={Divider}
            maintainVisibleContentPosition={{ disabled: true }}
            keyboardShouldPersistTaps="handled"
            tabIndex={0}
            contentContainerStyle={styles.card}
          />
        ) : (
          <StatePanel
            icon="person-search"
            title="Nobody by that name"
            message="Check the spelling, or try part of the name."
          />
        )}
      </Column>
    </Screen>
  );
}

const styles = StyleSheet.create({
  page: { paddingTop: space.xs, paddingBottom: space.lg },
  card: { borderRadius: radius.card, backgroundColor: colors.card },
});
