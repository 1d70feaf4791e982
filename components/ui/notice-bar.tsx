import { useEffect, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { AccessibilityInfo, StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { color, radius, space } from '@/constants/theme';
import { showNotice, useNotice } from '@/lib/notices/notices';

import { IconButton } from './icon-button';
import { Row } from './row';
import { Text } from './text';
import { Touchable } from './touchable';

const SHOWN_MS = 8_000;
/** Clears the tab bar and a footer button alike. */
const LIFT = 84;

const dismiss = (): void => showNotice(null);

export function NoticeBar(): ReactElement | null {
  const { t } = useTranslation();
  const { notice } = useNotice();
  const insets = useSafeAreaInsets();

  useEffect(() => {
    if (!notice) return;
    AccessibilityInfo.announceForAccessibility(notice.message);
    if (notice.failed) return;
    const timeout = setTimeout(dismiss, SHOWN_MS);
    return () => clearTimeout(timeout);
  }, [notice]);

  if (!notice) return null;
  const { message, failed, action } = notice;
  const backgroundColor = failed ? color.dangerText : color.text;
  return (
    <Row
      role="alert"
      testID="notice"
      style={[styles.bar, { backgroundColor, bottom: insets.bottom + LIFT }]}
    >
      <Text color={color.onSolid} style={styles.message}>
        {message}
      </Text>
      {action && (
        <Touchable
          style={styles.action}
          onPress={() => {
            dismiss();
            action.onPress();
          }}
        >
          <Text variant="strong" color={color.onSolid} style={styles.actionLabel}>
            {action.label}
          </Text>
        </Touchable>
      )}
      <IconButton
        icon="close"
        label={t('common.dismiss')}
        color={color.onSolid}
        onPress={dismiss}
      />
    </Row>
  );
}

const styles = StyleSheet.create({
  bar: {
    position: 'absolute',
    left: space.gutter,
    right: space.gutter,
    padding: space.xs,
    paddingLeft: space.gutter,
    borderRadius: radius.card,
  },
  message: { flex: 1, paddingVertical: space.gap },
  action: { justifyContent: 'center' },
  actionLabel: { textDecorationLine: 'underline' },
});
