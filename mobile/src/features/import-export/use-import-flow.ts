import { useState } from 'react';
import { previewImport, type ImportPreview } from '../../actions/preview-import';
import { MAX_IMPORT_FILE_MB, type ImportAnswers, type ImportQuestion } from '../../domain/csv-import';
import type { TableFailure } from '../../domain/csv/read-table';
import { useAppDependencies } from '../../hooks/use-services';
import { useTextFilePicker, type PickFailure, type TextFile } from '../../hooks/use-text-file-picker';

export interface ImportFailure extends Omit<TableFailure, 'reason'> {
  reason: TableFailure['reason'] | PickFailure;
}

type ImportState =
  | { status: 'idle' }
  | { status: 'checking'; fraction: number }
  | { status: 'asking'; question: ImportQuestion; submitAnswer: (answer: ImportAnswers) => void }
  | (ImportPreview & { fileName: string })
  | ImportFailure;

interface ImportFlow {
  state: ImportState;
  isPicking: boolean;
  chooseFile: () => Promise<void>;
}

/** Leads from choosing a file, through any questions about it, to its preview. */
export function useImportFlow(): ImportFlow {
  const dependencies = useAppDependencies();
  const { pickTextFile, isPicking } = useTextFilePicker(MAX_IMPORT_FILE_MB);
  const [state, setState] = useState<ImportState>({ status: 'idle' });

  async function checkFile(file: TextFile, answers: ImportAnswers): Promise<void> {
    const showProgress = (fraction: number): void => setState({ status: 'checking', fraction });
    const submitAnswer = (answer: ImportAnswers): void => void checkFile(file, { ...answers, ...answer });
    try {
      const result = await previewImport(dependencies, file.text, answers, showProgress);
      if (result.status === 'failed') setState(result);
      else if (result.status === 'ready') setState({ ...result, fileName: file.name });
      else setState({ status: 'asking', question: result, submitAnswer });
    } catch (error) {
      dependencies.crashReporter.reportError(error);
      setState({ status: 'failed', reason: 'unreadable' });
    }
  }

  async function chooseFile(): Promise<void> {
    const result = await pickTextFile();
    if (result.status === 'read') await checkFile(result.file, {});
    if (result.status === 'failed') setState(result);
  }

  return { state, isPicking, chooseFile };
}
