import type { ReactElement } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Button } from '@/components/ui/button';
import { IconButton } from '@/components/ui/icon-button';
import { Row } from '@/components/ui/row';
import { Section } from '@/components/ui/section';
import type { GroupRequest } from '@/core/groups/group-schema';
import { pickLogo } from '@/lib/groups/pick-logo';
import { showNotice } from '@/lib/notices/notices';

import { GroupLogo } from './group-logo';

type Props = { savedUrl: string | null };

export function LogoField({ savedUrl }: Props): ReactElement {
  const { t } = useTranslation();
  const { value, onChange } = useController<GroupRequest, 'logo'>({ name: 'logo' }).field;
  const url = value === undefined ? savedUrl : value && `data:image/png;base64,${value}`;

  const choose = (): Promise<unknown> =>
    pickLogo().then(
      (logo) => logo && onChange(logo),
      () => showNotice({ message: t('groups.refusals.logo_unreadable'), failed: true }),
    );

  return (
    <Section title={t('groups.form.logo')}>
      <Row>
        <GroupLogo url={url} large />
        <Button
          variant="secondary"
          label={t('groups.form.chooseLogo')}
          onPress={choose}
          testID="logo-choose"
          style={styles.choose}
        />
        {url ? (
          <IconButton
            icon="close"
            label={t('groups.form.removeLogo')}
            onPress={() => onChange(null)}
          />
        ) : null}
      </Row>
    </Section>
  );
}

const styles = StyleSheet.create({ choose: { flex: 1 } });
