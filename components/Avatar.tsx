import { StyleSheet, View } from 'react-native';
import { colors, personColors, radius } from '@/theme';
import { Text } from './Text';

export type Person = { id: string; name: string };

// By id, so that two people with one name usually differ.
const colorOf = (id: string) =>
  personColors[
    [...id].reduce((total, letter) => total + letter.charCodeAt(0), 0) %
      personColors.length
  ];

const initialOf = (name: string) =>
  (/[\p{L}\p{N}]/u.exec(name)?.[0] ?? [...name][0] ?? '?').toUpperCase();

function Disc({
  text,
  size,
  fill,
  ink,
}: {
  text: string;
  size: number;
  fill?: string;
  ink: string;
}) {
  return (
    <View
      aria-hidden
      style={[
        styles.disc,
        { minWidth: size, height: size, backgroundColor: fill },
      ]}
    >
      <Text
        variant="strong"
        allowFontScaling={false}
        style={{ color: ink, fontSize: size * 0.44, lineHeight: size }}
      >
        {text}
      </Text>
    </View>
  );
}

export function Avatar({
  person,
  size = 40,
}: {
  person: Person;
  size?: number;
}) {
  return (
    <Disc
      text={initialOf(person.name)}
      size={size}
      fill={colorOf(person.id)}
      ink={colors.onAccent}
    />
  );
}

/** Decoration: say who they are, or how many, in text nearby. */
export function AvatarStack({
  people,
  size = 28,
  most = 5,
}: {
  people: Person[];
  size?: number;
  most?: number;
}) {
  return (
    <View style={styles.stack}>
      {people.slice(0, most).map((person) => (
        <View key={person.id} style={styles.ring}>
          <Avatar person={person} size={size} />
        </View>
      ))}
      {people.length > most && (
        <View style={styles.ring}>
          <Disc
            text={`+${people.length - most}`}
            size={size}
            fill={colors.input}
            ink={colors.text}
          />
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  disc: {
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: 2,
    borderRadius: radius.round,
  },
  stack: { flexDirection: 'row', paddingRight: 8 },
  ring: {
    marginRight: -8,
    borderWidth: 2,
    borderColor: colors.card,
    borderRadius: radius.round,
  },
});
