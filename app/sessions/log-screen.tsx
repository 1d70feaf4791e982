import type { ReactElement } from 'react';

import { EditSessionForm } from '@/components/sessions/edit-session-form';
import { NewSessionForm } from '@/components/sessions/new-session-form';
import { FinishedRunForm } from '@/components/timer/finished-run-form';
import { useParams } from '@/hooks/use-params';

export function LogScreen(): ReactElement {
  const { id, run, ...prefill } = useParams<'Log'>();
  if (id) return <EditSessionForm key={id} id={id} />;
  return run ? <FinishedRunForm /> : <NewSessionForm {...prefill} />;
}
