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
  const scrolledKey = useRef<string | null>(null);
  const [startIndex, setStartIndex] = useState(Math.max(0, messages.length - PAGE_SIZE));
  const questionIndex = Math.max(
    startIndex,
    messages.findLastIndex(({ role }) => role === 'user'),
  );
  const exchangeKey = `${messages.length}:${state.status}`;

  /** Scrolls once for each change, to the last question, so that a long answer is read from its start. */
  function scrollToExchange({ nativeEvent: { layout } }: LayoutChangeEvent): void {
    if (scrolledKey.current === exchangeKey) return;
    const animated = scrolledKey.current !== null;
    scrolledKey.current = exchangeKey;
    // The scroll view has its new content size on the next frame.
    requestAnimationFrame(() => {
      if (state.status === 'idle')
        scrollView.current?.scrollTo({ y: questionIndex === 0 ? 0 : layout.y, animated });
      else scrollView.current?.scrollToEnd({ animated });
    });
  }

  return (
    <KeyboardChatScrollView
      ref={scrollView}
      offset={insets.bottom}
      keyboardDismissMode="interactive"
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={styles.content}
    >
      <View style={styles.attachment}>
        <AttachmentRow report={report} />
      </View>
      {startIndex > 0 && (
        <TextButton
          label={t('ask.showEarlier')}
          onPress={() => setStartIndex(Math.max(0, startIndex - PAGE_SIZE))}
        />
      )}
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
