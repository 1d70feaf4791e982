import type { ReactElement } from 'react';

import { Screen } from '@/components/ui/screen';
import { useServerRead } from '@/hooks/social/use-server-read';

import { ServerFrame } from './server-frame';

type Props<Value> = { path: string; children: (value: Value) => ReactElement };

/** Opens an editor on what the server has now, since a cached copy could undo someone's change. */
export function FreshRecord<Value>({ path, children }: Props<Value>): ReactElement {
  const read = useServerRead<Value>(path, { cached: false });
  if (read.value !== undefined) return children(read.value);
  return (
    <Screen>
      <ServerFrame read={read}>{() => null}</ServerFrame>
    </Screen>
  );
}
