import CircleSlash from 'lucide-react-native/icons/circle-slash';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import Hourglass from 'lucide-react-native/icons/hourglass';
import MessageCircleOff from 'lucide-react-native/icons/message-circle-off';
import SearchX from 'lucide-react-native/icons/search-x';
import ServerCrash from 'lucide-react-native/icons/server-crash';
import Timer from 'lucide-react-native/icons/timer';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { AiRequestState } from '../../hooks/use-ai-request';
import { useIsOnline } from '../../hooks/use-is-online';
import type { AiFailure } from '../../services/ai-failure';
import type { IconStyle } from '../../ui/icon';
import { AiLimitCard } from './ai-limit-card';
import { AiStateCard, type CardAction } from './ai-state-card';

interface AiFailureCardProps {
  state: AiRequestState;
  extraActions?: CardAction[];
}

const FAILURE_STYLES: Record<AiFailure, IconStyle> = {
  unreachable: { icon: CloudOff, color: 'salt' },
  timeout: { icon: Timer, color: 'danger' },
  cancelled: { icon: CircleSlash, color: 'salt' },
  serverError: { icon: ServerCrash, color: 'danger' },
  inProgress: { icon: Hourglass, color: 'primary' },
  rateLimited: { icon: Hourglass, color: 'plus' },
  estimateFailed: { icon: SearchX, color: 'danger' },
  noFood: { icon: SearchX, color: 'salt' },
  refused: { icon: MessageCircleOff, color: 'salt' },
};

/** Renders nothing unless the request failed or reached the limit. */
export function AiFailureCard({ state, extraActions = [] }: AiFailureCardProps): ReactElement | null {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  if (state.status === 'limitReached') return <AiLimitCard extraActions={extraActions} />;
  if (state.status !== 'failed') return null;

  const retryLabel = t(isOnline ? 'common.tryAgain' : 'ai.needsConnection');
  return (
    <AiStateCard
      {...FAILURE_STYLES[state.failure]}
      title={t(`ai.failures.${state.failure}.title`)}
      message={t(`ai.failures.${state.failure}.message`)}
      actions={[
        ...extraActions.map((action): CardAction => ({ ...action, tone: 'neutral' })),
        { label: retryLabel, isDisabled: !isOnline, onPress: state.retryRequest },
      ]}
    />
  );
}
