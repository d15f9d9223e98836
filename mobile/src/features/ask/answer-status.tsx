import RotateCw from 'lucide-react-native/icons/rotate-cw';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { AiButton } from '../../components/ai/ai-button';
import { AiFailureCard } from '../../components/ai/ai-failure-card';
import { AiPendingCard } from '../../components/ai/ai-pending-card';
import { Row } from '../../ui/layout';
import { Text } from '../../ui/text';
import type { Conversation } from './use-conversation';

/** Renders the progress or failure of the current request, or Retry for a stored question without an answer. */
export function AnswerStatus({ conversation }: { conversation: Conversation }): ReactElement | null {
  const { state, messages, cancelRequest, retryQuestion } = conversation;
  const { t } = useTranslation();
  const lastMessage = messages.at(-1);
  if (state.status === 'pending') return <AiPendingCard title={t('ask.pending')} onCancel={cancelRequest} />;
  if (state.status !== 'idle') return <AiFailureCard state={state} />;
  if (lastMessage?.role !== 'user') return null;

  return (
    <Row gap="md" justify="flex-end" canWrap>
      <Text variant="label" color="textSecondary">
        {t('ask.unanswered')}
      </Text>
      <AiButton
        label={t('common.retry')}
        icon={RotateCw}
        tone="secondary"
        isCompact
        onPress={() => retryQuestion(lastMessage.id)}
      />
    </Row>
  );
}
