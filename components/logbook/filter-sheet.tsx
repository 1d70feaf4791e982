import BottomSheet, {
  BottomSheetBackdrop,
  BottomSheetScrollView,
  type BottomSheetBackdropProps,
  type BottomSheetBackgroundProps,
} from '@gorhom/bottom-sheet';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Modal, StyleSheet, View } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Button } from '@/components/ui/button';
import { ChipGroup } from '@/components/ui/chip-group';
import { Section } from '@/components/ui/section';
import { color, radius, size, space } from '@/constants/theme';
import type { Bounds } from '@/core/numbers';
import { ACTIVITIES } from '@/core/sessions/session';
import type { HistoryFilter } from '@/lib/logbook/history-reads';

type Props = {
  filter: HistoryFilter;
  years: Bounds;
  onChange: (filter: HistoryFilter) => void;
  onClose: () => void;
};

function Backdrop(props: BottomSheetBackdropProps): ReactElement {
  return (
    <BottomSheetBackdrop {...props} accessible={false} appearsOnIndex={0} disappearsOnIndex={-1} />
  );
}

// The library's own background and handle call themselves sliders, in English, and adjust nothing.
function Background({ style }: BottomSheetBackgroundProps): ReactElement {
  return <View style={[style, styles.background]} />;
}

function Handle(): ReactElement {
  return <View style={styles.handle} />;
}

/** The modal covers the header and the tab bar, holds the focus, and answers the back button. */
export function FilterSheet({ filter, years, onChange, onClose }: Props): ReactElement {
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();

  const field = <Name extends keyof HistoryFilter>(
    name: Name,
    title: string,
    choices: { value: NonNullable<HistoryFilter[Name]>; label: string }[],
  ): ReactElement => (
    <Section title={title}>
      <ChipGroup<string | number>
        label={title}
        options={[{ value: 'all', label: t('logbook.filters.all') }, ...choices].map((choice) => ({
          ...choice,
          testID: `filter-${name}-${choice.value}`,
        }))}
        value={filter[name] ?? 'all'}
        onChange={(value) => onChange({ ...filter, [name]: value === 'all' ? null : value })}
      />
    </Section>
  );
  const activities = ACTIVITIES.map((value) => ({
    value,
    label: t(`sessions.activities.${value}`),
  }));
  const yearChoices = Array.from({ length: years.max - years.min + 1 }, (_, back) => ({
    value: years.max - back,
    label: String(years.max - back),
  }));

  return (
    <Modal transparent aria-label={t('logbook.filters.title')} onRequestClose={onClose}>
      <GestureHandlerRootView style={styles.column}>
        <BottomSheet
          accessible={false}
          accessibilityRole="none"
          enablePanDownToClose
          topInset={insets.top}
          backdropComponent={Backdrop}
          backgroundComponent={Background}
          handleComponent={Handle}
          onClose={onClose}
        >
          <BottomSheetScrollView
            contentContainerStyle={[
              styles.content,
              { paddingBottom: insets.bottom + space.gutter },
            ]}
          >
            {field('activity', t('sessions.activity'), activities)}
            {field('year', t('logbook.filters.year'), yearChoices)}
            <Button label={t('logbook.filters.done')} onPress={onClose} testID="filters-done" />
          </BottomSheetScrollView>
        </BottomSheet>
      </GestureHandlerRootView>
    </Modal>
  );
}

const styles = StyleSheet.create({
  column: { flex: 1, width: '100%', maxWidth: size.column, alignSelf: 'center' },
  background: { borderRadius: radius.hero, backgroundColor: color.page, pointerEvents: 'none' },
  handle: {
    alignSelf: 'center',
    width: 32,
    height: 4,
    margin: space.card,
    borderRadius: radius.pill,
    backgroundColor: color.fieldBorder,
  },
  content: { gap: space.section, paddingHorizontal: space.gutter },
});
