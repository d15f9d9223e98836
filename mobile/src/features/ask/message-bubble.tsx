import { memo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { AiAnswer } from '../../components/ai/ai-answer';
import type { AskMessage } from '../../domain/ask-thread';
import { Card } from '../../ui/card';
import { Text } from '../../ui/text';
import { RADIUS, SPACING } from '../../ui/theme';
import { useColors } from '../../ui/theme-context';

// Memoized, because the screen renders again on every keystroke.
export const MessageBubble = memo(function MessageBubble({ message }: { message: AskMessage }): ReactElement {
  const colors = useColors();
  return message.role === 'user' ? (
    <View style={[styles.question, { backgroundColor: colors.primary }]}>
      <Text color="onPrimary" selectable>
        {message.text}
      </Text>
    </View>
  ) : (
    <Card style={styles.answer}>
      <AiAnswer text={message.text} sources={message.sources} />
    </Card>
  );
});

const styles = StyleSheet.create({
  question: {
    alignSelf: 'flex-end',
    maxWidth: '85%',
    paddingHorizontal: SPACING.lg,
    paddingVertical: 11,
    borderRadius: RADIUS.card,
    borderBottomRightRadius: RADIUS.badge,
  },
  answer: { marginRight: SPACING.xl, borderBottomLeftRadius: RADIUS.badge },
});
