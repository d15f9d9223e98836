import type { ReportSummary } from '@calorie-balance/contracts/summaries';
import { useNavigation, type StaticScreenProps } from '@react-navigation/native';
import History from 'lucide-react-native/icons/history';
import SquarePen from 'lucide-react-native/icons/square-pen';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StackScreen } from '../../components/stack-screen';
import { useDiscardGuard } from '../../components/use-discard-guard';
import { useServices } from '../../hooks/use-services';
import { IconButton } from '../../ui/icon-button';
import { AskIntro } from './ask-intro';
import { Composer } from './composer';
import { MessageList } from './message-list';
import { useConversation } from './use-conversation';

type AskParams = {
  /** The default is a new thread. */
  threadId?: string;
  /** Attached to a new thread. */
  report?: ReportSummary;
};

interface ThreadViewProps extends AskParams {
  threadId: string;
  text: string;
  onChangeText: (text: string) => void;
}

function ThreadView({ threadId, report, text, onChangeText }: ThreadViewProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { device } = useServices();
  const conversation = useConversation(threadId, report);
  const isEmpty = conversation.messages.length === 0;

  return (
    <StackScreen
      title={t('ask.title')}
      isScrollable={isEmpty}
      actions={
        <>
          <IconButton
            icon={History}
            label={t('ask.history.title')}
            onPress={() => navigation.navigate('AskHistory')}
          />
          <IconButton
            icon={SquarePen}
            label={t('ask.newThread')}
            isDisabled={isEmpty && report === undefined}
            onPress={() => navigation.navigate('Ask', { threadId: device.generateId() })}
          />
        </>
      }
      footer={<Composer conversation={conversation} text={text} onChangeText={onChangeText} />}
    >
      {isEmpty ? <AskIntro conversation={conversation} /> : <MessageList conversation={conversation} />}
    </StackScreen>
  );
}

export function AskScreen({
  route: { params = {} },
}: StaticScreenProps<AskParams | undefined>): ReactElement {
  const [newThreadId] = useState(useServices().device.generateId);
  // The typed text is kept here, so that it survives a change of thread.
  const [text, setText] = useState('');
  const discardSheet = useDiscardGuard(text.trim() !== '');
  const { threadId = newThreadId, report } = params;
  return (
    <>
      <ThreadView key={threadId} threadId={threadId} report={report} text={text} onChangeText={setText} />
      {discardSheet}
    </>
  );
}
