import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Avatar } from '@/components/social/avatar';
import { ShareLinkButton } from '@/components/social/share-link-button';
import { Text } from '@/components/ui/text';
import { color, space } from '@/constants/theme';
import type { Contact } from '@/core/friends/friends';
import { CHANGES_FROM } from '@/lib/friends/relation-changes';

import { RelationButton } from './relation-button';

type Props = { contact: Contact };

export function PersonPage({ contact }: Props): ReactElement {
  const { t } = useTranslation();
  const { displayName: name, handle, relation } = contact;
  return (
    <>
      <View style={styles.identity}>
        <Avatar person={contact} large />
        <Text variant="header" role="heading" aria-level={2} centered style={styles.name}>
          {name}
        </Text>
        <Text color={color.textSoft}>{`@${handle}`}</Text>
      </View>
      <Text color={color.textSoft} centered testID="relation">
        {t(`friends.person.${relation}`, { name })}
      </Text>
      <View style={styles.actions}>
        {relation === 'self' && <ShareLinkButton path={`/friends/${handle}`} />}
        {CHANGES_FROM[relation].map((change) => (
          <RelationButton key={change} person={contact} change={change} />
        ))}
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  identity: { alignItems: 'center', gap: space.xs },
  name: { alignSelf: 'stretch' },
  actions: { gap: space.gap },
});
