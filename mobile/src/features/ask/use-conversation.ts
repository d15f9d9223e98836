import type { ReportSummary } from '@calorie-balance/contracts/summaries';
import { AccessibilityInfo } from 'react-native';
import { getRecentSummary } from '../../database/ai-summaries';
import { appendMessage, findThread, listMessages } from '../../database/ask-threads';
import { buildChatHistory, type AskMessage } from '../../domain/ask-thread';
import { convertToPlainText } from '../../domain/formatted-text';
import { useAiRequest, type AiRequestControls } from '../../hooks/use-ai-request';
import { useLocalQuery } from '../../hooks/use-local-query';
import { useLocalWrite } from '../../hooks/use-local-write';
import { useAppDependencies } from '../../hooks/use-services';

export interface Conversation extends Pick<AiRequestControls, 'state' | 'cancelRequest'> {
  messages: AskMessage[];
  report: ReportSummary | undefined;
  /** Calls `onStored` once the question is in the thread, where it stays even if the request fails. */
  sendQuestion: (text: string, onStored?: () => void) => void;
  /** Requests the answer to the thread's last message, whose ID is `questionId`. */
  retryQuestion: (questionId: string) => void;
}

/** The thread is stored with its first question, and `newReport` is attached to it then. */
export function useConversation(threadId: string, newReport: ReportSummary | undefined): Conversation {
  const { aiClient, clock, database, device } = useAppDependencies();
  const runWrite = useLocalWrite();
  const { state, startRequest, cancelRequest } = useAiRequest();
  const thread = useLocalQuery(['askThread', threadId], () => findThread(database, threadId));
  const messages = useLocalQuery(['askMessages', threadId], () => listMessages(database, threadId));
  const report = thread?.attachedReport ?? newReport;

  function storeMessage(message: Omit<AskMessage, 'createdAt'>): Promise<boolean> {
    const createdAt = clock.getNow().getTime();
    return runWrite(() =>
      appendMessage(database, { id: threadId, attachedReport: report ?? null }, { ...message, createdAt }),
    );
  }

  /** Without `storeQuestion`, the question is already in the thread. */
  function requestAnswer(questionId: string, storeQuestion?: () => Promise<boolean>): void {
    startRequest({
      // With the question's ID, a retry after a restart is also charged once.
      requestId: questionId,
      isRetry: storeQuestion === undefined,
      prepareRequest: storeQuestion,
      sendRequest(fields, signal) {
        const summary = getRecentSummary(database, clock.getNow());
        const history = buildChatHistory(listMessages(database, threadId));
        return aiClient.askQuestion({ ...fields, summary, report, messages: history }, signal);
      },
      async onSuccess({ text, sources }) {
        // The user can delete the thread in History while the request is pending.
        if (findThread(database, threadId) === null) return;
        await storeMessage({ id: device.generateId(), role: 'assistant', text, sources });
        AccessibilityInfo.announceForAccessibility(convertToPlainText(text));
      },
    });
  }

  function sendQuestion(text: string, onStored?: () => void): void {
    const id = device.generateId();
    requestAnswer(id, async () => {
      const isStored = await storeMessage({ id, role: 'user', text, sources: [] });
      if (isStored) onStored?.();
      return isStored;
    });
  }

  return { state, messages, report, sendQuestion, retryQuestion: requestAnswer, cancelRequest };
}
