import vm from 'node:vm';

import * as views from '@expo/ui/swift-ui';
import * as modifiers from '@expo/ui/swift-ui/modifiers';
import { AppRegistry } from 'react-native';

import { useNotice } from '@/lib/notices/notices';
import { welcomed } from '@/lib/onboarding';
import { deleteSession, saveSession } from '@/lib/sessions/session-writes';
import { updateSettings } from '@/lib/settings/settings';
import { drawWidget as drawOnAndroid } from '@/lib/widget/draw-widget.android';
import { iosWidgetLayout } from '@/lib/widget/ios-widget-layout';
import { startWidget } from '@/lib/widget/start-widget';
import { readWidgetTimeline } from '@/lib/widget/widget-content';

import { disk } from '../helpers/fake-sqlite';
import { phone } from '../helpers/phone/phone';
import { sessionAt } from '../helpers/sessions';
import { iosLockScreen } from '../helpers/setup-lock-screen';
import { become, runningService, settle } from './people';

// Only the native module is faked, so the library itself turns the layout into its tree.
const mockDrawn = [];
jest.mock('../../node_modules/react-native-android-widget/lib/commonjs/AndroidWidget', () => ({
  AndroidWidget: {
    getWidgetInfo: async (name) => (name === 'Week' ? [{ widgetId: 7 }] : []),
    drawWidgetById: ({ light }) => mockDrawn.push(light),
  },
}));

runningService(startWidget);

/** Runs the layout's text as the extension does: with @expo/ui's names as globals, and no more. */
function drawOnIos(props) {
  const element = (type, elementProps) => ({ type, ...elementProps });
  const names = Object.fromEntries(Object.keys(views).map((name) => [name, name]));
  const globals = { ...names, ...modifiers, _jsx: element, _jsxs: element };
  return vm.runInNewContext(`(${iosWidgetLayout})`, globals)(props);
}

const nodes = (node) => (node?.type ? [node, ...[node.children].flat().flatMap(nodes)] : []);
const words = (tree) =>
  nodes(tree)
    .flatMap((node) => (node.type === 'Text' ? node.children : (node.props?.text ?? [])))
    .join(' ');
const week = (streak, cold) => `${streak} Cold minutes ${cold}/11 Heat minutes 0/57`;

/** What iOS shows at a time in Oslo, with the app closed. */
function iosAt(time) {
  const { name, entries } = iosLockScreen.widgetTimelines.at(-1);
  expect(name).toBe('Week');
  return words(drawOnIos(entries.findLast(({ date }) => date <= new Date(time)).props));
}

async function log(time) {
  const session = sessionAt(time);
  await saveSession(session);
  await settle();
  return session;
}

test('it follows a save and a deletion', async () => {
  const { id } = await log('2027-01-06T07:00');
  expect(iosAt('2027-01-06T12:00')).toBe(week('1 week streak', 3));
  await deleteSession(id);
  await settle();
  expect(iosAt('2027-01-06T12:00')).toBe(week('0 weeks in a row', 0));
});

test('the minutes start again on Monday, and the streak ends a week later', async () => {
  await log('2027-01-06T07:00');
  expect(iosAt('2027-01-10T23:59')).toBe(week('1 week streak', 3));
  expect(iosAt('2027-01-11T00:00')).toBe(week('1 week streak', 0));
  expect(iosAt('2027-01-18T00:00')).toBe(week('0 weeks in a row', 0));
});

test('a daily streak ends after a missed day', async () => {
  await updateSettings({ streakMode: 'daily' });
  await log('2027-01-05T07:00');
  expect(iosAt('2027-01-07T00:00')).toBe(week('0 days in a row', 3));
  await log('2027-01-06T07:00');
  expect(iosAt('2027-01-07T23:59')).toBe(week('2 days in a row', 6));
  expect(iosAt('2027-01-08T00:00')).toBe(week('0 days in a row', 6));
});

test('it clears at sign-out, and shows no figures before the welcome', async () => {
  await become(2);
  await log('2027-01-06T07:00');
  await become(1);
  await settle();
  expect(iosAt('2027-01-06T12:00')).toBe(week('0 weeks in a row', 0));
  await welcomed.set(false);
  await settle();
  expect(iosAt('2027-01-06T12:00')).toBe('Rime Open Rime to see your week.');
});

test('a write that changes nothing in it spends no reload', async () => {
  await updateSettings({ units: 'F' });
  await settle();
  expect(iosLockScreen.widgetTimelines).toHaveLength(1);
});

test('leaving the app straight after a save does not wait for a timer', async () => {
  await saveSession(sessionAt('2027-01-06T07:00'));
  phone.lock();
  await jest.advanceTimersByTimeAsync(0);
  expect(iosAt('2027-01-06T12:00')).toBe(week('1 week streak', 3));
});

test('a failure is shown', async () => {
  disk.failing = /group by/;
  await log('2027-01-06T07:00');
  expect(useNotice.getState().notice.message).toMatch(/^The widget could not be updated: data/);
});

test("iOS's placeholder, which has no props, is blank", () => {
  expect(drawOnIos({})).toMatchObject({ type: 'VStack', children: { type: 'Spacer' } });
});

test('Android draws today, with a bar for the minutes, and opens the app when pressed', async () => {
  await log('2027-01-06T07:00');
  await drawOnAndroid(await readWidgetTimeline('2027-01-06'));
  await settle();
  const tree = mockDrawn.at(-1);
  expect(words(tree)).toBe(week('1 week streak', 3));
  expect(tree.props.clickAction).toBe('OPEN_APP');
  expect(nodes(tree).flatMap(({ props }) => props.weight ?? [])).toEqual([1, 27, 73, 1, 100]);
});

test('woken on Monday, the Android task draws the new week', async () => {
  const register = jest.spyOn(AppRegistry, 'registerHeadlessTask').mockImplementation();
  require('@/lib/widget/widget-task.android');
  await log('2027-01-06T07:00');
  jest.setSystemTime(new Date('2027-01-11T00:10'));
  const task = register.mock.lastCall[1]();
  await task({ widgetAction: 'WIDGET_UPDATE', widgetName: 'Week', widgetId: 7 });
  expect(words(mockDrawn.at(-1))).toBe(week('1 week streak', 0));
});
