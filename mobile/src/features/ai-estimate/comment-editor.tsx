import { MAX_COMMENT_COUNT, MAX_COMMENT_LENGTH } from '@calorie-balance/contracts/estimates';
import { difference } from 'es-toolkit/array';
import ArrowUp from 'lucide-react-native/icons/arrow-up';
import X from 'lucide-react-native/icons/x';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';
import { isValidPrompt, PromptInput } from '../../components/ai/prompt-input';
import { useIsOnline } from '../../hooks/use-is-online';
import { Chip, ChipRow } from '../../ui/chip';
import { IconButton } from '../../ui/icon-button';
import { Footnote, SectionHeader } from '../../ui/list';

interface CommentEditorProps {
  comments: string[];
  isPending: boolean;
  onAdd: (comment: string, onApplied?: () => void) => void;
  onRemove: (comment: string) => void;
}

export function CommentEditor({ comments, isPending, onAdd, onRemove }: CommentEditorProps): ReactElement {
  const { t } = useTranslation();
  const [text, setText] = useState('');
  const isDisabled = !useIsOnline() || isPending;
  const isFull = comments.length >= MAX_COMMENT_COUNT;
  const canSend = !isDisabled && isValidPrompt(text, MAX_COMMENT_LENGTH);
  const quickComments = isFull ? [] : Object.values(t('ai.meal.quickComments', { returnObjects: true }));

  function sendComment(): void {
    if (!canSend) return;
    Keyboard.dismiss();
    onAdd(text.trim(), () => setText(''));
  }

  return (
    <>
      <SectionHeader title={t('ai.meal.commentTitle')} />
      {isFull ? (
        <Footnote>{t('ai.meal.tooManyComments', { max: MAX_COMMENT_COUNT })}</Footnote>
      ) : (
        <PromptInput
          label={t('ai.meal.comment')}
          placeholder={t('ai.meal.commentPlaceholder')}
          maxLength={MAX_COMMENT_LENGTH}
          value={text}
          onChangeText={setText}
          readOnly={isPending}
          enterKeyHint="send"
          onSubmitEditing={sendComment}
          trailing={
            <IconButton
              icon={ArrowUp}
              label={t('ai.meal.sendComment')}
              tone="plain"
              color="primary"
              isDisabled={!canSend}
              onPress={sendComment}
            />
          }
        />
      )}
      <ChipRow>
        {comments.map((comment) => (
          <Chip
            key={comment}
            label={comment}
            accessibilityLabel={t('ai.meal.removeComment', { comment })}
            tone="inverse"
            trailingIcon={X}
            isDisabled={isDisabled}
            onPress={() => onRemove(comment)}
          />
        ))}
        {difference(quickComments, comments).map((comment) => (
          <Chip key={comment} label={comment} isDisabled={isDisabled} onPress={() => onAdd(comment)} />
        ))}
      </ChipRow>
    </>
  );
}
