import { useRef, useState, type ComponentRef, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View, type LayoutChangeEvent } from 'react-native';
import { KeyboardChatScrollView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { TextButton } from '../../ui/button';
import { Column } from '../../ui/layout';
import { SPACING } from '../../ui/theme';
import { AnswerStatus } from './answer-status';
import { AttachmentRow } from './attachment-row';
import { MessageBubble } from './message-bubble';
import type { Conversation } from './use-conversation';

const PAGE_SIZE = 30;

export function MessageList({ conversation }: { conversation: Conversation }): ReactElement {
  const { messages, report, state } = conversation;
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();
  const scrollView = useRef<ComponentRef<typeof KeyboardChatScrollView>>(null);
  // The scroll view clamps this offset to its content. Null once the user has scrolled elsewhere.
  const targetOffset = useRef<number | null>(null);
  const [startIndex, setStartIndex] = useState(Math.max(0, messages.length - PAGE_SIZE));
  const questionIndex = Math.max(
    startIndex,
    messages.findLastIndex(({ role }) => role === 'user'),
  );
  const exchangeKey = `${messages.length}:${state.status}`;

  function restoreScrollTarget(): void {
    if (targetOffset.current !== null)
      scrollView.current?.scrollTo({ y: targetOffset.current, animated: false });
  }

  /** Shows the last question with the start of its answer, or else the request's status below it. */
  function scrollToExchange({ nativeEvent: { layout } }: LayoutChangeEvent): void {
    targetOffset.current = state.status === 'idle' ? layout.y : layout.y + layout.height;
    restoreScrollTarget();
  }

  function showEarlierMessages(): void {
    targetOffset.current = null;
    setStartIndex(Math.max(0, startIndex - PAGE_SIZE));
  }

  return (
    <KeyboardChatScrollView
      ref={scrollView}
      offset={insets.bottom}
      keyboardDismissMode="interactive"
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={styles.content}
      onLayout={restoreScrollTarget}
      onContentSizeChange={restoreScrollTarget}
      onScrollBeginDrag={() => (targetOffset.current = null)}
    >
      <View style={styles.attachment}>
        <AttachmentRow report={report} />
      </View>
      {startIndex > 0 && <TextButton label={t('ask.showEarlier')} onPress={showEarlierMessages} />}
      {messages.slice(startIndex, questionIndex).map((message) => (
        <MessageBubble key={message.id} message={message} />
      ))}
      <Column key={exchangeKey} gap="md" onLayout={scrollToExchange}>
        {messages.slice(questionIndex).map((message) => (
          <MessageBubble key={message.id} message={message} />
        ))}
        <AnswerStatus conversation={conversation} />
      </Column>
    </KeyboardChatScrollView>
  );
}

const styles = StyleSheet.create({
  content: { gap: SPACING.md, paddingHorizontal: SPACING.lg, paddingBottom: SPACING.md },
  attachment: { marginLeft: SPACING.xxl },
});
