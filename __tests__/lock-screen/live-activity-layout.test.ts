import vm from 'node:vm';

import * as views from '@expo/ui/swift-ui';
import * as modifiers from '@expo/ui/swift-ui/modifiers';

import { liveActivityLayout } from '@/lib/lock-screen/live-activity-layout';

const RUNNING = {
  title: 'Ice bath',
  body: 'Time’s up at 08:02:00',
  timeIsUp: 'Get out',
  symbol: 'snowflake',
  ground: '#0369A1',
  ink: '#FFFFFF',
  clock: { from: 1_000_000, to: 1_120_000 },
};

/** Runs the layout's text as the extension does: with @expo/ui's names as globals, and no more. */
function draw(props, environment = {}) {
  const element = (type, elementProps) => ({ type, ...elementProps });
  const globals = {
    ...Object.fromEntries(Object.keys(views).map((name) => [name, name])),
    ...modifiers,
    _jsx: element,
    _jsxs: element,
  };
  return vm.runInNewContext(`(${liveActivityLayout})`, globals)(props, environment);
}

const nodes = (node) => (node?.type ? [node, ...[node.children].flat().flatMap(nodes)] : []);
const words = (region) => nodes(region).flatMap((n) => (n.type === 'Text' && n.children) || []);
const ticking = (region) => nodes(region).filter((node) => node.timerInterval);

test.each(['banner', 'bannerSmall', 'compactTrailing', 'expandedBottom'])(
  'the system counts down by itself in the %s',
  (region) => {
    const [{ type, countsDown, timerInterval }] = ticking(draw(RUNNING)[region]);
    expect([type, countsDown]).toEqual(['Text', true]);
    expect([+timerInterval.lower, +timerInterval.upper]).toEqual([1_000_000, 1_120_000]);
  },
);

test('it names the activity and the end, and says to get out once it has gone stale', () => {
  expect(words(draw(RUNNING).banner)).toEqual(['Ice bath', 'Time’s up at 08:02:00']);
  expect(words(draw(RUNNING, { isStale: true }).banner)).toEqual(['Ice bath', 'Get out']);
});

test('nothing ticks while paused', () => {
  const regions = draw({ ...RUNNING, clock: '1:30' });
  expect(Object.values(regions).flatMap(ticking)).toEqual([]);
  expect(words(regions.compactTrailing)).toEqual(['1:30']);
});
