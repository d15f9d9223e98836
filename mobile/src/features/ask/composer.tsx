import { MAX_MESSAGE_LENGTH } from '@calorie-balance/contracts/answers';
import ArrowUp from 'lucide-react-native/icons/arrow-up';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, ScrollView, StyleSheet } from 'react-native';
import { isValidPrompt, PromptInput } from '../../components/ai/prompt-input';
import { useAllowanceLabel } from '../../components/ai/use-allowance-label';
import { useIsOnline } from '../../hooks/use-is-online';
import { Chip } from '../../ui/chip';
import { IconButton } from '../../ui/icon-button';
import { Text } from '../../ui/text';
import { COMPACT_MAX_FONT_SCALE, SPACING } from '../../ui/theme';
import { useIsLargeText } from '../../ui/use-is-large-text';
import type { Conversation } from './use-conversation';
import { useSuggestedQuestions } from './use-suggested-questions';

interface ComposerProps {
  conversation: Conversation;
  text: string;
  onChangeText: (text: string) => void;
}

export function Composer({ conversation, text, onChangeText }: ComposerProps): ReactElement {
  const { state, messages, sendQuestion } = conversation;
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const allowanceLabel = useAllowanceLabel('long');
  const questions = useSuggestedQuestions(conversation);
  const canSend = isOnline && state.status !== 'pending' && isValidPrompt(text, MAX_MESSAGE_LENGTH);
  const isAwaitingQuestion = state.status === 'idle' && text === '' && messages.at(-1)?.role === 'assistant';
  // At large text sizes the thread needs the height.
  const hasSuggestions = !useIsLargeText() && isOnline && isAwaitingQuestion;

  function sendText(): void {
    Keyboard.dismiss();
    sendQuestion(text.trim(), () => onChangeText(''));
  }

  return (
    <>
      {hasSuggestions && (
        <ScrollView
          horizontal
          showsHorizontalScrollIndicator={false}
          keyboardShouldPersistTaps="handled"
          style={styles.suggestions}
          contentContainerStyle={styles.suggestionsContent}
        >
          {questions.map((question) => (
            <Chip key={question} label={question} onPress={() => sendQuestion(question)} />
          ))}
        </ScrollView>
      )}
      <PromptInput
        label={t('ask.question')}
        placeholder={t('ask.placeholder')}
        maxLength={MAX_MESSAGE_LENGTH}
        multiline
        value={text}
        onChangeText={onChangeText}
        trailing={
          <IconButton
            icon={isOnline ? ArrowUp : WifiOff}
            label={t(isOnline ? 'ask.send' : 'ai.needsConnection')}
            tone="primary"
            size={38}
            isDisabled={!canSend}
            onPress={sendText}
          />
        }
      />
      <Text
        variant="caption"
        color="textSecondary"
        align="center"
        maxFontSizeMultiplier={COMPACT_MAX_FONT_SCALE}
        style={styles.caption}
      >
        {(isOnline ? allowanceLabel : t('ai.needsConnection')) + t('common.separator') + t('ask.disclaimer')}
      </Text>
    </>
  );
}

const styles = StyleSheet.create({
  suggestions: { marginHorizontal: -SPACING.lg },
  suggestionsContent: { gap: SPACING.sm, paddingHorizontal: SPACING.lg },
  caption: { marginTop: SPACING.xs },
});
