import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Card } from '@/components/ui/card';
import { Row } from '@/components/ui/row';
import type { Contact, Relation } from '@/core/friends/friends';
import type { RelationChange } from '@/lib/friends/relation-changes';

import { PersonLink } from './person-link';
import { RelationButton } from './relation-button';

type Props = { contact: Contact };

/** The other changes are on the person's page. */
const SHORTCUTS: Partial<Record<Relation, RelationChange[]>> = {
  none: ['add'],
  received: ['decline', 'accept'],
  blocked: ['unblock'],
};

export function ContactRow({ contact }: Props): ReactElement {
  const { t } = useTranslation();
  const { relation, handle } = contact;
  const status = relation === 'none' ? '' : ` · ${t(`friends.relations.${relation}`)}`;
  const changes = SHORTCUTS[relation];
  return (
    <Card>
      <Row wrap style={styles.row}>
        <PersonLink person={contact} detail={`@${handle}${status}`} />
        {changes && (
          <Row wrap>
            {changes.map((change) => (
              <RelationButton key={change} person={contact} change={change} />
            ))}
          </Row>
        )}
      </Row>
    </Card>
  );
}

const styles = StyleSheet.create({ row: { justifyContent: 'flex-end' } });
