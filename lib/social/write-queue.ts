import { randomUUID } from 'expo-crypto';
import { create } from 'zustand';

import { createSerialQueue } from '@/core/serial';
import { signedInUser } from '@/lib/account/signed-in';
import { showFailure, showNotice } from '@/lib/notices/notices';

import { activeAccountKey, readStored, store } from './account-storage';
import { askServer } from './ask-server';
import { refreshOpenReads } from './open-reads';

export type QueuedWrite<Body = unknown> = {
  id: string;
  path: string;
  /** Posted with `id` added, by which the server knows a write that it has already taken. */
  body: Body;
  /** Why the server said no. The write then waits to be retried or discarded. */
  refusal: string | null;
};

const STORAGE_NAME = 'writes';

/** Each account's unsent writes, oldest first, once they have been read from storage. */
export const useWriteQueues = create<Record<string, QueuedWrite[] | undefined>>(() => ({}));

const saveInTurn = createSerialQueue();
const sendInTurn = createSerialQueue();

async function writesOf(account: string): Promise<QueuedWrite[]> {
  const known = useWriteQueues.getState()[account];
  if (known) return known;
  const stored = (await readStored<QueuedWrite[]>(account, STORAGE_NAME)) ?? [];
  useWriteQueues.setState({ [account]: stored });
  return stored;
}

/** The queue changes in memory only after it is saved. */
function changeQueue(
  account: string,
  change: (writes: QueuedWrite[]) => QueuedWrite[],
): Promise<void> {
  return saveInTurn(async () => {
    const writes = change(await writesOf(account));
    await store(account, STORAGE_NAME, writes.length > 0 ? writes : null);
    useWriteQueues.setState({ [account]: writes });
  });
}

function remove(account: string, id: string): Promise<void> {
  return changeQueue(account, (writes) => writes.filter((write) => write.id !== id));
}

function setRefusal(account: string, id: string, refusal: string | null): Promise<void> {
  return changeQueue(account, (writes) =>
    writes.map((write) => (write.id === id ? { ...write, refusal } : write)),
  );
}

async function sendWaiting(): Promise<void> {
  const account = activeAccountKey();
  for (;;) {
    const write = (await saveInTurn(() => writesOf(account))).find(({ refusal }) => !refusal);
    if (!write || account !== activeAccountKey() || !signedInUser()) return;
    const answer = await askServer('POST', write.path, { ...(write.body as object), id: write.id });
    if (answer.status === 'offline') return;
    if (answer.status === 'ok') {
      // Removing it sooner would make it vanish from the screen until the list has it.
      await refreshOpenReads();
      await remove(account, write.id);
    } else {
      await setRefusal(account, write.id, answer.message);
      showNotice({ message: answer.message, failed: true });
    }
  }
}

/** Sends the signed-in user's writes in order. It stops where the server is out of reach. */
export function flushWrites(): Promise<void> {
  return sendInTurn(sendWaiting).catch(showFailure);
}

/**
 * Saves a POST on the phone, and sends it as soon as it can. With `replace` it takes the place of
 * unsent writes to the same path, as a changed answer should.
 */
export async function queueWrite(
  path: string,
  body: object,
  { replace = false } = {},
): Promise<void> {
  const write = { id: randomUUID(), path, body, refusal: null };
  await changeQueue(activeAccountKey(), (writes) => [
    ...writes.filter((earlier) => !replace || earlier.path !== path),
    write,
  ]);
  void flushWrites();
}

export async function retryWrite(id: string): Promise<void> {
  await setRefusal(activeAccountKey(), id, null);
  void flushWrites();
}

export function discardWrite(id: string): Promise<void> {
  return remove(activeAccountKey(), id);
}
