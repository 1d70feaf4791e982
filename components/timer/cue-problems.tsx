import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Banner } from '@/components/ui/banner';
import { fixCueProblem, useCueProblems } from '@/lib/cues/readiness';
import type { CueProblem } from '@/lib/notifications/notification-service';

type Props = { only?: keyof typeof FILTERS };

const FILTERS = {
  fixable: ({ fix }: CueProblem) => fix !== undefined,
  lasting: ({ fix }: CueProblem) => fix === undefined,
  worst: (_: CueProblem, index: number) => index === 0,
};

/** Whatever would silence or delay a cue, each with the button that fixes it. */
export function CueProblems({ only }: Props): ReactElement[] {
  const { t } = useTranslation();
  const problems = useCueProblems();
  return (only ? problems.filter(FILTERS[only]) : problems).map((problem) => {
    const { id, cause } = problem;
    const action =
      id === 'browser'
        ? undefined
        : {
            label: t(`cues.problems.${id}.fix`),
            onPress: () => fixCueProblem(problem),
            testID: `fix-${id}`,
          };
    return (
      <Banner
        key={id}
        icon="bell-alert-outline"
        message={t(`cues.problems.${id}.message`, { cause })}
        action={action}
        testID={`cue-problem-${id}`}
      />
    );
  });
}
