import { MessageChannel, receiveMessageOnPort, Worker } from 'node:worker_threads';

/** Starts server-worker.ts, and gives two ways to call its actions. */
export function startServerThread(settings: Record<string, string>) {
  const [waiting, blocking] = [new MessageChannel(), new MessageChannel()];
  const signal = new Int32Array(new SharedArrayBuffer(4));
  const entry = JSON.stringify(`${__dirname}/server-worker.ts`);
  const worker = new Worker(`require('tsx/cjs'); require(${entry});`, {
    eval: true,
    workerData: {
      port: waiting.port2,
      blockingPort: blocking.port2,
      postgresUrl: process.env.TEST_DATABASE_URL,
      signal,
      settings,
    },
    transferList: [waiting.port2, blocking.port2],
  });

  const pending = new Map();
  let lastId = 0;
  const unwrap = ({ value, error }: any) => {
    if (error) throw new Error(error);
    return value;
  };
  waiting.port1.on('message', (reply) => pending.get(reply.id)(reply));
  worker.on('error', (error) => pending.forEach((settle) => settle({ error: error.stack })));

  return {
    /** Calls can overlap. */
    ask: (name: string, ...args: unknown[]) =>
      new Promise((resolve) => {
        pending.set(++lastId, resolve);
        waiting.port1.postMessage({ id: lastId, name, args });
      }).then(unwrap),
    /** Blocks until the answer is there, so it needs no real time to pass under fake timers. */
    askNow(name: string, ...args: unknown[]) {
      Atomics.store(signal, 0, 0);
      blocking.port1.postMessage({ name, args });
      if (Atomics.wait(signal, 0, 0, 30_000) === 'timed-out') throw new Error('The server hung.');
      return unwrap(receiveMessageOnPort(blocking.port1)!.message);
    },
    stop: () => worker.terminate(),
  };
}
