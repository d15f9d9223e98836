import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StackScreen } from '../../components/stack-screen';
import { TaskProgress } from '../../components/task-progress';
import { countEntries } from '../../domain/csv/imported-entries';
import { Button } from '../../ui/button';
import { ImportButton } from './import-button';
import { ImportFailureMessage, ImportIntroduction } from './import-instructions';
import { ImportPreviewList } from './import-preview-list';
import { QuestionPrompt } from './import-question';
import { useImportFlow } from './use-import-flow';

export function ImportScreen(): ReactElement {
  const { t } = useTranslation();
  const { state, isPicking, chooseFile } = useImportFlow();
  const title = t('importExport.import.title');
  const chooseLabel = t(
    state.status === 'idle' ? 'importExport.import.chooseFile' : 'importExport.import.chooseAnotherFile',
  );
  const chooseButton = <Button label={chooseLabel} isBusy={isPicking} onPress={() => void chooseFile()} />;

  switch (state.status) {
    case 'idle':
      return (
        <StackScreen title={title} footer={chooseButton}>
          <ImportIntroduction />
        </StackScreen>
      );
    case 'checking':
      return (
        <StackScreen
          title={title}
          footer={<TaskProgress label={t('importExport.import.checkingRows')} fraction={state.fraction} />}
        >
          <ImportIntroduction />
        </StackScreen>
      );
    case 'failed':
      return (
        <StackScreen title={title} footer={chooseButton}>
          <ImportFailureMessage failure={state} />
        </StackScreen>
      );
    case 'asking':
      return (
        <StackScreen title={title}>
          <QuestionPrompt question={state.question} onAnswer={state.submitAnswer} />
        </StackScreen>
      );
    case 'ready':
      return (
        <StackScreen
          title={title}
          isScrollable={false}
          footer={
            countEntries(state.newEntries) > 0 ? <ImportButton entries={state.newEntries} /> : chooseButton
          }
        >
          <ImportPreviewList fileName={state.fileName} preview={state} />
        </StackScreen>
      );
  }
}
