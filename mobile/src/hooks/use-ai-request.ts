import type { Usage } from '@calorie-balance/contracts/account';
import type { AiRequest } from '@calorie-balance/contracts/ai-request';
import { useEffect, useRef, useState } from 'react';
import { getCachedAccount, updateCachedAccount } from '../database/account-cache';
import { calculateAllowance, countAvailableRequests } from '../domain/allowance';
import { classifyAiFailure, type AiFailure } from '../services/ai-failure';
import type { ServerResult } from '../services/server-result';
import { useRequestAiConsent } from './use-ai-consent';
import { useAllowance } from './use-allowance';
import { useFormatters } from './use-formatters';
import { useLocalWrite } from './use-local-write';
import { useAppDependencies } from './use-services';

export type AiRequestState =
  | { status: 'idle' | 'pending' }
  /** The state ends when more than `availableCount` requests are available, as after a purchase. */
  | { status: 'limitReached'; availableCount: number }
  | { status: 'failed'; failure: AiFailure; retryRequest: () => void };

interface AiResponse {
  usage: Usage;
}

interface AiTask<Response> {
  /** The default is a new ID. A retry repeats it, so the server charges once. */
  requestId?: string;
  /** A retry is sent past the limit too: its first attempt may have spent the last request. */
  isRetry?: boolean;
  /** Runs once the request is permitted, and not on a retry. Resolving to false abandons the request. */
  prepareRequest?: () => Promise<boolean>;
  sendRequest: (fields: AiRequest, signal: AbortSignal) => Promise<ServerResult<Response>>;
  onSuccess: (response: Response) => unknown;
}

export interface AiRequestControls {
  state: AiRequestState;
  /** Sends nothing while offline, past the limit, without consent or during another request. */
  startRequest: <Response extends AiResponse>(task: AiTask<Response>) => void;
  cancelRequest: () => void;
  /** Cancels without a message, and clears any failure. */
  resetRequest: () => void;
}

const IDLE_STATE: AiRequestState = { status: 'idle' };

function findUsage(result: ServerResult<AiResponse>): Usage | undefined {
  if (result.status === 'succeeded') return result.value.usage;
  return result.reason === 'rejected' ? result.error?.usage : undefined;
}

/** Every AI request goes through this hook. Unmounting cancels the request. */
export function useAiRequest(): AiRequestControls {
  const { clock, crashReporter, database, device, network } = useAppDependencies();
  const { language } = useFormatters();
  const runWrite = useLocalWrite();
  const requestConsent = useRequestAiConsent();
  const availableCount = countAvailableRequests(useAllowance());
  const [state, setState] = useState<AiRequestState>(IDLE_STATE);
  const activeController = useRef<AbortController | null>(null);
  useEffect(() => () => activeController.current?.abort(), []);

  function readAvailableCount(): number {
    return countAvailableRequests(calculateAllowance(getCachedAccount(database), clock.getNow()));
  }

  async function runTask<Response extends AiResponse>(
    { isRetry, prepareRequest, sendRequest, onSuccess }: AiTask<Response>,
    requestId: string,
    signal: AbortSignal,
  ): Promise<AiFailure | 'limitReached' | null> {
    if (!isRetry && readAvailableCount() === 0) return 'limitReached';
    if (!(await requestConsent()) || signal.aborted) return null;
    setState({ status: 'pending' });
    if (prepareRequest && !(await prepareRequest())) return null;

    const result = await sendRequest({ requestId, language }, signal);
    const usage = findUsage(result);
    if (usage) await runWrite(() => updateCachedAccount(database, { usage }));
    if (result.status === 'failed') return classifyAiFailure(result);
    if (!signal.aborted) await onSuccess(result.value);
    return null;
  }

  function startRequest<Response extends AiResponse>(task: AiTask<Response>): void {
    if (activeController.current !== null || !network.isOnline()) return;
    const { requestId = device.generateId(), sendRequest, onSuccess } = task;
    const controller = new AbortController();
    activeController.current = controller;

    function finishTask(failure: AiFailure | 'limitReached' | null): void {
      if (activeController.current !== controller) return;
      activeController.current = null;
      // The server limits how often one ID can be repeated.
      const retryTask = {
        requestId: failure === 'rateLimited' ? undefined : requestId,
        isRetry: true,
        sendRequest,
        onSuccess,
      };
      if (failure === null) setState(IDLE_STATE);
      else if (failure === 'limitReached')
        setState({ status: failure, availableCount: readAvailableCount() });
      else setState({ status: 'failed', failure, retryRequest: () => startRequest(retryTask) });
    }

    controller.signal.addEventListener('abort', () => finishTask('cancelled'));
    runTask(task, requestId, controller.signal).then(finishTask, (error: unknown) => {
      crashReporter.reportError(error);
      finishTask('serverError');
    });
  }

  function cancelRequest(): void {
    activeController.current?.abort();
  }

  function resetRequest(): void {
    cancelRequest();
    setState(IDLE_STATE);
  }

  const isLimitLifted = state.status === 'limitReached' && availableCount > state.availableCount;
  return { state: isLimitLifted ? IDLE_STATE : state, startRequest, cancelRequest, resetRequest };
}
