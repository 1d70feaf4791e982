import type { NotificationTaskPayload } from 'expo-notifications';
import { defineTask } from 'expo-task-manager';

export const BUTTON_TASK = 'lock-screen-button';

// Android runs this when a button on the ongoing notification is pressed and the app is not in
// front, even if it was killed. It must be defined at start-up, so the work loads on demand.
defineTask<NotificationTaskPayload>(BUTTON_TASK, async ({ data }) => {
  if (!('actionIdentifier' in data)) return;
  const { pressButton } = await import('./buttons');
  await pressButton(data);
});
