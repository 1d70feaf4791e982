import type { ReactElement } from 'react';

import { SetupForm } from '@/components/plans/setup-form';
import { PRESETS } from '@/core/plans/presets';
import { useParams } from '@/hooks/use-params';

export function PlanSetupScreen(): ReactElement {
  const params = useParams<'PlanSetup'>();
  const preset = PRESETS.find((known) => known === params.preset) ?? 'shower';
  return <SetupForm key={preset} preset={preset} />;
}
