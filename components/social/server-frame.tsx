import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet } from 'react-native';

import { Banner } from '@/components/ui/banner';
import { color, space } from '@/constants/theme';
import type { ServerRead } from '@/hooks/social/use-server-read';

import { ShowMore } from './show-more';

type Props<Value> = {
  read: ServerRead<Value>;
  /** Draws the value, fresh or cached. */
  children: (value: Value) => ReactNode;
  /** Stands in for a list with no items. */
  empty?: ReactNode;
  /** Leaves the offline label to another frame of the same screen, if this one has data to show. */
  quiet?: boolean;
};

/** What a server read has to show: loading, the offline label, a refusal, its value, "Show more". */
export function ServerFrame<Value>({ read, children, empty, quiet }: Props<Value>): ReactElement {
  const { t } = useTranslation();
  const { value, offline, refusal, refresh } = read;
  const loaded = value !== undefined;
  const retry = { label: t('common.tryAgain'), onPress: refresh };

  return (
    <>
      {offline && !(quiet && loaded) && (
        <Banner
          icon="cloud-off-outline"
          message={t(loaded ? 'friends.offline' : 'friends.offlineEmpty')}
          action={loaded ? undefined : retry}
          testID="offline-label"
        />
      )}
      {refusal && <Banner tone="danger" message={refusal} action={retry} testID="read-refusal" />}
      {!loaded && !offline && !refusal && (
        <ActivityIndicator
          aria-label={t('friends.loading')}
          color={color.textFaint}
          style={styles.loading}
        />
      )}
      {loaded && (empty && Array.isArray(value) && value.length === 0 ? empty : children(value))}
      <ShowMore read={read} />
    </>
  );
}

const styles = StyleSheet.create({ loading: { padding: space.section } });
