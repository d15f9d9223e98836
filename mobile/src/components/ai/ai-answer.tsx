import type { AnswerResponse } from '@calorie-balance/contracts/answers';
import Copy from 'lucide-react-native/icons/copy';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { convertToPlainText } from '../../domain/formatted-text';
import { useServices } from '../../hooks/use-services';
import { IconButton } from '../../ui/icon-button';
import { Row } from '../../ui/layout';
import { SPACING } from '../../ui/theme';
import { useShowToast } from '../../ui/toast';
import { EstimateBadge } from './estimate-badge';
import { FormattedText } from './formatted-text';
import { SourceList } from './source-list';

/** The content of a card that shows an answer or a report summary. */
export function AiAnswer({ text, sources }: Pick<AnswerResponse, 'text' | 'sources'>): ReactElement {
  const { t } = useTranslation();
  const { clipboard } = useServices();
  const showToast = useShowToast();

  function copyAnswer(): void {
    clipboard.copyText(convertToPlainText(text)).then(
      () => showToast({ message: t('ai.copied') }),
      () => showToast({ message: t('ai.copyFailed'), isError: true }),
    );
  }

  return (
    <>
      <FormattedText markdown={text} />
      <SourceList sources={sources} />
      <Row justify="space-between" style={styles.footer}>
        <EstimateBadge />
        <IconButton
          icon={Copy}
          label={t('ai.copy')}
          tone="plain"
          color="textSecondary"
          onPress={copyAnswer}
        />
      </Row>
    </>
  );
}

const styles = StyleSheet.create({
  footer: { marginTop: -SPACING.sm, marginBottom: -SPACING.md, marginRight: -SPACING.md },
});
