import { Component, type ReactNode } from 'react';

import { t } from '@/lib/i18n/i18n';
import { causeOf } from '@/lib/notices/notices';

import { EmptyState } from './empty-state';
import { Screen } from './screen';

type Props = { children: ReactNode };
type State = { cause: string | null };

/** Shows why a screen could not be drawn, and lets the user try again. */
export class ErrorBoundary extends Component<Props, State> {
  state: State = { cause: null };

  static getDerivedStateFromError(error: unknown): State {
    return { cause: causeOf(error) };
  }

  render(): ReactNode {
    const { cause } = this.state;
    if (cause === null) return this.props.children;
    return (
      <Screen>
        <EmptyState
          icon="alert-circle-outline"
          title={t('common.screenFailed')}
          message={t('common.nothingLost', { cause })}
          action={{ label: t('common.tryAgain'), onPress: () => this.setState({ cause: null }) }}
        />
      </Screen>
    );
  }
}
