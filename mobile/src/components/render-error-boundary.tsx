import { useQueryClient } from '@tanstack/react-query';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { PropsWithChildren, ReactElement } from 'react';
import { ErrorBoundary, type FallbackProps } from 'react-error-boundary';
import { useTranslation } from 'react-i18next';
import { useServices } from '../hooks/use-services';
import { Button } from '../ui/button';
import { CenteredState } from '../ui/state-card';
import { MessageScreen } from './message-screen';

function RenderErrorScreen({ resetErrorBoundary }: FallbackProps): ReactElement {
  const { t } = useTranslation();
  return (
    <MessageScreen>
      <CenteredState
        icon={TriangleAlert}
        color="danger"
        title={t('common.renderError.title')}
        message={t('common.renderError.message')}
      >
        <Button label={t('common.retry')} onPress={resetErrorBoundary} />
      </CenteredState>
    </MessageScreen>
  );
}

export function RenderErrorBoundary({ children }: PropsWithChildren): ReactElement {
  const { crashReporter } = useServices();
  const queryClient = useQueryClient();
  // A query that failed would throw its cached error again.
  const removeFailedQueries = (): void =>
    queryClient.removeQueries({ predicate: (query) => query.state.status === 'error' });
  return (
    <ErrorBoundary
      FallbackComponent={RenderErrorScreen}
      onError={(error) => crashReporter.reportError(error)}
      onReset={removeFailedQueries}
    >
      {children}
    </ErrorBoundary>
  );
}
