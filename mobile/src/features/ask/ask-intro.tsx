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
import { AttachmentRow } from './attachment-row';
import type { Conversation } from './use-conversation';
import { useSuggestedQuestions } from './use-suggested-questions';

/** What a thread shows before its first question. */
export function AskIntro({ conversation }: { conversation: Conversation }): ReactElement {
  const { state, report, sendQuestion } = conversation;
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const questions = useSuggestedQuestions(conversation);

  return (
    <>
      {state.status === 'limitReached' ? (
        <AiFailureCard state={state} />
      ) : (
        <Column justify="center" style={styles.heading}>
          <CenteredState
            icon={MessageCircle}
            color="primary"
            title={t('ask.introTitle')}
            message={t('ask.introMessage')}
          />
        </Column>
      )}
      <AttachmentRow report={report} />
      {isOnline ? (
        <>
          <SectionHeader title={t('ask.suggestionsTitle')} />
          <ListGroup>
            {questions.map((question) => (
              <ListRow key={question} title={question} hasChevron onPress={() => sendQuestion(question)} />
            ))}
          </ListGroup>
        </>
      ) : (
        <StateCard
          icon={WifiOff}
          color="salt"
          title={t('ask.offline.title')}
          message={t('ask.offline.message')}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({ heading: { flexGrow: 1, paddingBottom: SPACING.md } });
