import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { SubscriberOnly } from '@/components/billing/subscriber-only';
import { Section } from '@/components/ui/section';

type Props = {
  feature: 'heatmap' | 'records' | 'patterns' | 'trends' | 'theme';
  children: ReactNode;
};

/** While it is locked its children are not mounted, so they read and load nothing. */
export function SubscriberSection({ feature, children }: Props): ReactElement {
  const { t } = useTranslation();
  return (
    <Section title={t(`logbook.${feature}.title`)}>
      <SubscriberOnly title={t(`logbook.${feature}.locked`)} testID={`locked-${feature}`}>
        {children}
      </SubscriberOnly>
    </Section>
  );
}
