// On the global object, so that the system's side outlives jest.resetModules(), as it does a kill.
const system = ((globalThis as any).rimeLockScreen ??= {});

function reset() {
  Object.assign(system, {
    activities: [],
    activitiesEnabled: true,
    startFailure: null,
    widgetTimelines: [],
  });
}

const refusal = (code, message) => Object.assign(new Error(message), { code });

/** expo-widgets' Live Activities, after its LiveActivityFactory.swift and LiveActivity.swift. */
function mockCreateLiveActivity(name, layout) {
  system.layout = layout;
  const serialised = (props) => JSON.parse(JSON.stringify(props));
  const handleOf = (activity) => {
    const change = (changes) => {
      if (activity.ended) throw refusal('ERR_LIVE_ACTIVITY_NOT_FOUND', "Can't find live activity");
      Object.assign(activity, changes);
    };
    return {
      update: async (props, staleDate) => change({ props: serialised(props), staleDate }),
      async end(policy) {
        change({ ended: true });
        // Under any other policy, an activity that has ended stays on the lock screen for hours.
        if (policy === 'immediate')
          system.activities.splice(system.activities.indexOf(activity), 1);
      },
    };
  };
  return {
    getInstances: () =>
      system.activities.filter((each) => each.name === name && !each.ended).map(handleOf),
    start(props, url, staleDate) {
      if (!system.activitiesEnabled) {
        throw refusal('ERR_LIVE_ACTIVITIES_NOT_SUPPORTED', 'Live Activities are not supported');
      }
      if (system.startFailure || require('react-native').AppState.currentState === 'background') {
        throw refusal('ERR_START_LIVE_ACTIVITY', system.startFailure ?? 'Target is not foreground');
      }
      const activity = { name, props: serialised(props), url, staleDate };
      system.activities.push(activity);
      return handleOf(activity);
    },
  };
}

/** expo-widgets' home screen widget. Each timeline replaces the one before. */
function mockCreateWidget(name) {
  return { updateTimeline: (entries) => system.widgetTimelines.push({ name, entries }) };
}

jest.mock('expo-widgets', () => ({
  createLiveActivity: mockCreateLiveActivity,
  createWidget: mockCreateWidget,
}));

// Definitions belong to the JavaScript that made them, and die with it.
jest.mock('expo-task-manager', () => {
  const definedTasks = new Map();
  return { definedTasks, defineTask: (name, executor) => definedTasks.set(name, executor) };
});

beforeEach(reset);

/** What iOS has on the lock screen and in the widget, and its settings. */
export const iosLockScreen = system;
