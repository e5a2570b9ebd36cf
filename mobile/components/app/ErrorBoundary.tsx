import { Component, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { EmptyState } from '@/components/ui/EmptyState';
import { Screen } from '@/components/ui/Screen';
import { crashReports } from '@/services/crashReports';

interface Props {
  children: (recovered: boolean) => ReactNode;
}

interface State {
  stage: 'running' | 'crashed' | 'recovered';
}

export class ErrorBoundary extends Component<Props, State> {
  override state: State = { stage: 'running' };

  static getDerivedStateFromError(): State {
    return { stage: 'crashed' };
  }

  override componentDidCatch(error: unknown): void {
    crashReports.record(error);
  }

  override render(): ReactNode {
    const { stage } = this.state;
    if (stage !== 'crashed') return this.props.children(stage === 'recovered');
    return <WayBack onPress={() => this.setState({ stage: 'recovered' })} />;
  }
}

function WayBack({ onPress }: { onPress: () => void }): ReactNode {
  const { t } = useTranslation();
  return (
    <Screen contentStyle={{ justifyContent: 'center' }}>
      <EmptyState
        icon="bandage-outline"
        title={t('errors.crash.title')}
        message={t('errors.crash.message')}
        action={{ label: t('errors.crash.action'), onPress }}
      />
    </Screen>
  );
}
