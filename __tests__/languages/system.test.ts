import i18next from 'i18next';

import { pass } from '@/__tests__/helpers/phone/clock';
import { phone } from '@/__tests__/helpers/phone/phone';
import { system } from '@/__tests__/helpers/phone/system';
import { iosLockScreen } from '@/__tests__/helpers/setup-lock-screen';
import { act, begin, launch, onPhone } from '@/__tests__/lock-screen/app-process';
import { presetTerms } from '@/core/plans/presets';

/** Opens the app with everything that hands text to the system. */
async function open() {
  // The simulated phone keeps i18next across launches, and a real one does not.
  i18next.off('languageChanged');
  await i18next.changeLanguage('en');
  await launch();
  require('@/lib/settings/follow-language').followLanguageSetting();
  require('@/lib/plans/start-plans').startPlans();
}

async function choose(locale) {
  await require('@/lib/settings/settings').updateSettings({ locale });
  await pass(2000);
}

const pending = (field) => phone.pending.map(({ content }) => content[field]);
const channelNames = () => [...system.channels.values()].map(({ name }) => name);

describe.each(['ios', 'android'])('on %s', (os) => {
  onPhone(os);
  beforeEach(open);

  test('the language survives a restart, and cues are scheduled in it', async () => {
    await choose('fi');
    await open();
    await begin();
    expect(pending('title')).toContain('Puoliväli');
    expect(pending('body')).toContain('Hengitä rauhassa. Voit tulla pois milloin tahansa.');
  });

  test('the cues of a running timer follow a change of language', async () => {
    await begin();
    const { length } = phone.pending;
    await choose('de');
    expect(pending('title')).toEqual(expect.arrayContaining(['Halbzeit', 'Die Zeit ist um']));
    expect(phone.pending).toHaveLength(length);
  });

  test('so do plan reminders', async () => {
    const id = await require('@/lib/plans/plan-writes').startPlan(presetTerms('shower', 'C'));
    const reminder = { weekdays: [5], time: '07:00' };
    await require('@/lib/plans/chosen-reminders').chooseReminder(id, reminder);
    await pass(2000);
    await choose('de');
    expect([...new Set(pending('body'))]).toEqual([
      'Heute ist ein Plantag, wenn du dich gut fühlst.',
    ]);
  });
});

describe('Android', () => {
  onPhone('android');
  beforeEach(open);

  test('rewrites the timer on the lock screen, with its buttons', async () => {
    await begin();
    await choose('de');
    const { title, categoryIdentifier } = system.presented.get('ongoing').content;
    expect(title).toBe('Eisbad');
    expect(system.categories.get(categoryIdentifier)[1].buttonTitle).toBe('Beenden');
  });

  test('renames its channels, also when no timer runs', async () => {
    await begin();
    await act('finishRun');
    const english = channelNames();
    await choose('de');
    expect(channelNames()).toEqual(expect.arrayContaining(['Halbzeit', 'Laufender Timer']));
    expect(channelNames()).toHaveLength(english.length);
  });
});

describe('iOS', () => {
  onPhone('ios');
  beforeEach(open);

  test('rewrites the Live Activity', async () => {
    await begin();
    await choose('fi');
    expect(iosLockScreen.activities).toMatchObject([{ props: { title: 'Kylmäallas' } }]);
  });

  test('redraws the widget', async () => {
    await require('@/lib/onboarding').welcomed.set(true);
    require('@/lib/widget/start-widget').startWidget();
    const widget = () => JSON.stringify(iosLockScreen.widgetTimelines.at(-1).entries[0].props);
    await pass(2000);
    expect(widget()).toContain('weeks in a row');
    await choose('de');
    expect(widget()).toMatch(/Wochen in Folge.*Kälteminuten/);
  });
});
