import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Avatar } from '@/components/social/avatar';
import { Text } from '@/components/ui/text';
import { Touchable } from '@/components/ui/touchable';
import { color, space } from '@/constants/theme';
import type { Person } from '@/core/api/account';
import { useAppNavigation } from '@/hooks/use-app-navigation';

type Props = { person: Person; detail: string };

/** Below this width, the controls beside a name move to a line of their own. */
const NAME_WIDTH = 160;

/** Opens someone's page, from a card that also holds other controls. */
export function PersonLink({ person, detail }: Props): ReactElement {
  const navigation = useAppNavigation();
  return (
    <Touchable
      onPress={() => navigation.navigate('Person', { handle: person.handle })}
      testID={`person-${person.handle}`}
      style={styles.link}
    >
      <Avatar person={person} />
      <View style={styles.words}>
        <Text variant="strong">{person.displayName}</Text>
        <Text variant="note" color={color.textSoft}>
          {detail}
        </Text>
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  link: {
    flexGrow: 1,
    flexShrink: 1,
    flexBasis: NAME_WIDTH,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.card,
  },
  words: { flex: 1 },
});
