/** Android's notification shade, behind the expo-notifications calls that the lock screen makes. */
export const shade = {} as any;

beforeEach(() => {
  for (const name of ['posted', 'alarms', 'channels', 'categories']) shade[name] = new Map();
  Object.assign(shade, { tasks: new Set(), listeners: new Set(), permitted: true });
});

export const expoNotifications = {
  AndroidImportance: { LOW: 4, DEFAULT: 5, HIGH: 6 },
  AndroidNotificationVisibility: { PUBLIC: 1 },
  AndroidAudioUsage: {},
  AndroidAudioContentType: {},
  SchedulableTriggerInputTypes: { DATE: 'date' },
  setNotificationChannelAsync: async (id, channel) => shade.channels.set(id, channel),
  setNotificationCategoryAsync: async (id, actions) => shade.categories.set(id, actions),
  registerTaskAsync: async (name) => shade.tasks.add(name),
  async scheduleNotificationAsync({ identifier, content, trigger }) {
    if (trigger.type) shade.alarms.set(identifier, trigger.date);
    else if (shade.permitted) {
      // The channel and the buttons are looked up when the notification is built.
      const channel = shade.channels.get(trigger.channelId);
      const buttons = shade.categories.get(content.categoryIdentifier);
      shade.posted.set(identifier, { identifier, content, channel, buttons });
    }
  },
  getAllScheduledNotificationsAsync: async () =>
    [...shade.alarms.keys()].map((identifier) => ({ identifier })),
  cancelScheduledNotificationAsync: async (id) => shade.alarms.delete(id),
  dismissNotificationAsync: async (id) => shade.posted.delete(id),
  addNotificationResponseReceivedListener(listener) {
    shade.listeners.add(listener);
    return { remove: () => shade.listeners.delete(listener) };
  },
};

/** A press, with the two ways that it can reach the app. See ExpoHandlingDelegate.kt. */
export function pressOf(actionIdentifier, { identifier, content: { data, ...content } }) {
  const response = (payload) => ({
    actionIdentifier,
    notification: { request: { identifier, content: { ...content, ...payload } } },
  });
  return {
    async toTask() {
      const { definedTasks } = require('expo-task-manager');
      const raw = response({ dataString: JSON.stringify(data) });
      for (const name of shade.tasks) await definedTasks.get(name)({ data: raw, error: null });
    },
    async toListeners() {
      shade.listeners.forEach((listener) => listener(response({ data })));
      await jest.advanceTimersByTimeAsync(0);
    },
  };
}
