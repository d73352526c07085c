import type { ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { Avatar } from '@/components/ui/Avatar';
import { Button } from '@/components/ui/Button';
import { Inline } from '@/components/ui/Inline';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { colours, radius, space } from '@/constants/theme';
import type { RecentPerson } from '@/services/recentPeople';

interface Props {
  people: RecentPerson[];
  /** The identifier in the form. */
  chosen: string | undefined;
  onChoose(person: RecentPerson): void;
  onClear(): unknown;
}

export function RecentPeople({ people, chosen, onChoose, onClear }: Props): ReactNode {
  if (people.length === 0) return null;
  return (
    <View>
      <Inline spread style={styles.heading}>
        <Text variant="label">Recent on this device</Text>
        <Button variant="link" label="Clear" aria-label="Clear recent people" onPress={onClear} />
      </Inline>
      <ScrollView
        horizontal
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={styles.people}
      >
        {people.map((person) => (
          <Touchable
            key={person.id}
            aria-label={`Continue as ${person.name}`}
            onPress={() => onChoose(person)}
            style={[styles.person, person.identifier === chosen && styles.chosen]}
          >
            <Avatar name={person.name} />
            <Text variant="small" align="center" numberOfLines={2}>
              {person.name}
            </Text>
          </Touchable>
        ))}
      </ScrollView>
    </View>
  );
}

const styles = StyleSheet.create({
  heading: { marginTop: -space.md, marginRight: -space.sm },
  people: { gap: space.sm },
  person: {
    width: 84,
    alignItems: 'center',
    gap: space.xs,
    paddingVertical: space.sm,
    paddingHorizontal: space.xs,
    borderWidth: 1,
    borderColor: colours.hairline,
    borderRadius: radius.control,
  },
  chosen: { borderColor: colours.brandEdge, backgroundColor: colours.tint },
});
