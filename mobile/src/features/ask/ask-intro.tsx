import MessageCircle from 'lucide-react-native/icons/message-circle';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { AiFailureCard } from '../../components/ai/ai-failure-card';
import { useIsOnline } from '../../hooks/use-is-online';
import { Column } from '../../ui/layout';
import { ListGroup, ListRow, SectionHeader } from '../../ui/list';
import { CenteredState, StateCard } from '../../ui/state-card';
import { SPACING } from '../../ui/theme';
import { useIsLargeText } from '../../ui/use-is-large-text';
import { AttachmentRow } from './attachment-row';
import type { Conversation } from './use-conversation';
import { useSuggestedQuestions } from './use-suggested-questions';

/** The suggested questions, or the reason why none can be sent. */
function Suggestions({ conversation }: { conversation: Conversation }): ReactElement {
  const { state, sendQuestion } = conversation;
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const questions = useSuggestedQuestions(conversation);

  if (state.status === 'limitReached') return <AiFailureCard state={state} />;
  if (!isOnline) {
    return (
      <StateCard
        icon={WifiOff}
        color="salt"
        title={t('ask.offline.title')}
        message={t('ask.offline.message')}
      />
    );
  }
  return (
    <>
      <SectionHeader title={t('ask.suggestionsTitle')} />
      <ListGroup>
        {questions.map((question) => (
          <ListRow key={question} title={question} hasChevron onPress={() => sendQuestion(question)} />
        ))}
      </ListGroup>
    </>
  );
}

/** What a thread shows before its first question. */
export function AskIntro({ conversation }: { conversation: Conversation }): ReactElement {
  const { t } = useTranslation();
  const isLargeText = useIsLargeText();
  // At large text sizes the introduction would push the limit message off the screen.
  if (isLargeText && conversation.state.status === 'limitReached')
    return <Suggestions conversation={conversation} />;
  return (
    <>
      <Column justify="center" style={styles.heading}>
        <CenteredState
          icon={MessageCircle}
          color="primary"
          title={t('ask.introTitle')}
          message={t('ask.introMessage')}
        />
      </Column>
      <AttachmentRow report={conversation.report} />
      <Suggestions conversation={conversation} />
    </>
  );
}

const styles = StyleSheet.create({ heading: { flexGrow: 1, paddingBottom: SPACING.md } });
