import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform } from 'react-native';

import { Banner } from '@/components/ui/banner';
import { Chip } from '@/components/ui/chip';
import { DateTimeInput } from '@/components/ui/date-time-input';
import { Row } from '@/components/ui/row';
import { Section } from '@/components/ui/section';
import { SwitchRow } from '@/components/ui/switch-row';
import { weekdayOf } from '@/core/calendar';
import type { Progress } from '@/core/plans/progress';
import { defaultReminder, type Reminder } from '@/core/plans/reminders';
import { datesOfWeek } from '@/core/plans/week';
import { usePermissionProblem } from '@/hooks/plans/use-permission-problem';
import { useFormat } from '@/hooks/use-format';
import { attempt } from '@/lib/notices/notices';
import { chooseReminder, chosenReminders } from '@/lib/plans/chosen-reminders';

type Props = { progress: Progress };

export function ReminderSettings({ progress: { plan, week } }: Props): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const reminder = chosenReminders.use()[plan.id];
  const { isBlocked, ask, fix } = usePermissionProblem();
  const choose = (next: Reminder | null): Promise<boolean> =>
    attempt(() => chooseReminder(plan.id, next));

  async function toggle(on: boolean): Promise<void> {
    if (on) await ask();
    await choose(on ? defaultReminder(plan) : null);
  }

  if (Platform.OS === 'web') {
    return <Section title={t('plans.reminders.title')} hint={t('plans.reminders.browser')} />;
  }
  return (
    <Section
      title={t('plans.reminders.title')}
      error={reminder?.weekdays.length === 0 ? t('plans.reminders.noDays') : undefined}
    >
      <SwitchRow
        title={t('plans.reminders.toggle')}
        subtitle={t('plans.reminders.hint')}
        value={reminder !== undefined}
        onChange={toggle}
      />
      {reminder && (
        <>
          {isBlocked && (
            <Banner
              message={t('plans.reminders.blocked')}
              action={{ label: t('plans.reminders.allow'), onPress: fix }}
            />
          )}
          <Row wrap role="group" aria-label={t('plans.reminders.weekdays')}>
            {datesOfWeek(week.monday).map((date) => {
              const weekday = weekdayOf(date);
              const others = reminder.weekdays.filter((chosen) => chosen !== weekday);
              const selected = others.length < reminder.weekdays.length;
              return (
                <Chip
                  key={weekday}
                  role="checkbox"
                  testID={`plan-reminder-day-${weekday}`}
                  label={format.datePart(date, { weekday: 'short' })}
                  selected={selected}
                  onPress={() =>
                    choose({ ...reminder, weekdays: selected ? others : [...others, weekday] })
                  }
                />
              );
            })}
          </Row>
          <DateTimeInput
            mode="time"
            label={t('plans.reminders.time')}
            testID="plan-reminder-time"
            value={`${week.monday}T${reminder.time}`}
            onChange={(picked) => choose({ ...reminder, time: picked.slice(-5) })}
          />
        </>
      )}
    </Section>
  );
}
