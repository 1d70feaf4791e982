import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { IconBadge } from '@/components/ui/icon-badge';
import { ListRow } from '@/components/ui/list-row';
import { Row } from '@/components/ui/row';
import type { IconName } from '@/components/ui/icon';

type Props = {
  title: string;
  subtitle?: string;
  icon?: IconName;
  onPress?: () => void;
  testID: string;
  /** A control beside the row. */
  children?: ReactNode;
};

export function PlaceRow({ icon = 'map-marker-outline', children, ...row }: Props): ReactElement {
  return (
    <Row>
      <View style={styles.place}>
        <ListRow {...row} leading={<IconBadge icon={icon} size={32} />} />
      </View>
      {children}
    </Row>
  );
}

const styles = StyleSheet.create({
  place: { flex: 1 },
});
