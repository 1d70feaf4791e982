import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Banner } from '@/components/ui/banner';
import { Button } from '@/components/ui/button';
import { Card } from '@/components/ui/card';
import { Row } from '@/components/ui/row';
import { Text } from '@/components/ui/text';
import { color } from '@/constants/theme';
import type { Problem } from '@/core/csv/columns';
import { lineRanges } from '@/core/csv/line-ranges';
import { dismissImport } from '@/lib/csv/csv-jobs';
import type { ImportReport } from '@/lib/csv/import-report';
import { problemText, rowProblemText } from '@/lib/csv/problem-words';
import { formatFor } from '@/lib/format/format';

type Props = { outcome: ImportReport | Problem };

const GROUPS = ['added', 'withoutRounds', 'withoutPlace', 'skipped'] as const;
const PAGE_LENGTH = 20;

export function ImportResult({ outcome }: Props): ReactElement {
  const { t, i18n } = useTranslation();
  const celsius = formatFor(i18n.language, 'C');
  const [limit, setLimit] = useState(PAGE_LENGTH);

  if ('key' in outcome) {
    return (
      <Banner
        tone="danger"
        title={t('csv.nothingImported')}
        message={problemText(outcome, celsius)}
        action={{ label: t('common.dismiss'), onPress: dismissImport }}
        testID="import-result"
      />
    );
  }

  const { refused, unusedColumns } = outcome;
  const groups = GROUPS.filter((name) => name === 'added' || outcome[name].length > 0).map(
    (name) => ({ name, count: outcome[name].length, ranges: lineRanges(outcome[name]) }),
  );
  const hasMore = refused.length > limit || groups.some(({ ranges }) => ranges.length > limit);
  const listed = (ranges: string[]): string =>
    ranges.slice(0, limit).join(', ') + (ranges.length > limit ? ' …' : '');

  return (
    <Card role="alert" testID="import-result">
      {groups.map(({ name, count, ranges }) => (
        <View key={name}>
          <Text variant="strong">{t(`csv.${name}`, { count })}</Text>
          {count > 0 && <Detail text={t('csv.lines', { count, lines: listed(ranges) })} />}
        </View>
      ))}
      {unusedColumns.length > 0 && (
        <Detail text={t('csv.unusedColumns', { columns: listed(unusedColumns) })} />
      )}
      {refused.length > 0 && (
        <View>
          <Text variant="strong" color={color.dangerText}>
            {t('csv.refused', { count: refused.length })}
          </Text>
          <Detail text={t('csv.importAgain')} />
        </View>
      )}
      {refused.slice(0, limit).map(({ line, problems }) => (
        <Text key={line} variant="note">
          {problems.map((problem) => rowProblemText(line, problem, celsius)).join('\n')}
        </Text>
      ))}
      <Row wrap>
        {hasMore && (
          <Button variant="quiet" label={t('csv.showMore')} onPress={() => setLimit(limit * 2)} />
        )}
        <Button variant="quiet" label={t('common.dismiss')} onPress={dismissImport} />
      </Row>
    </Card>
  );
}

function Detail({ text }: { text: string }): ReactElement {
  return (
    <Text variant="note" color={color.textSoft}>
      {text}
    </Text>
  );
}
