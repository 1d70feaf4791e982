import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { ShareLinkButton } from '@/components/social/share-link-button';
import { Button } from '@/components/ui/button';
import { Card } from '@/components/ui/card';
import { Row } from '@/components/ui/row';
import { Text } from '@/components/ui/text';
import { color, space } from '@/constants/theme';
import { isOrganiser, type Group } from '@/core/groups/group';
import { useAppNavigation } from '@/hooks/use-app-navigation';
import { groupFacts } from '@/lib/groups/group-words';

import { GroupEvents } from './group-events';
import { GroupLogo } from './group-logo';
import { GroupEntrance, LeaveButton } from './membership';
import { RecurringDips } from './recurring-dips';

type Props = { group: Group };

export function GroupPage({ group }: Props): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const { id, name, role, logoUrl } = group;
  return (
    <>
      <Card tinted>
        <Row style={styles.heading}>
          <GroupLogo url={logoUrl} large />
          <View style={styles.words}>
            <Text variant="figure" role="heading" aria-level={2}>
              {name}
            </Text>
            <Text color={color.textSoft} testID="group-facts">
              {groupFacts(group)}
            </Text>
          </View>
        </Row>
      </Card>
      <GroupEntrance group={group} />
      <RecurringDips group={group} />
      <GroupEvents group={group} />
      <View style={styles.actions}>
        <ShareLinkButton path={`/groups/${id}`} />
        {isOrganiser(role) && (
          <Button
            variant="secondary"
            icon="pencil-outline"
            label={t('groups.edit')}
            onPress={() => navigation.navigate('EditGroup', { id })}
            testID="group-edit"
          />
        )}
        {role && <LeaveButton group={group} />}
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  heading: { gap: space.card },
  words: { flex: 1 },
  actions: { gap: space.gap },
});
