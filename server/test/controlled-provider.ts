import { EventEmitter, once } from 'node:events';
import { fakeEstimateProvider } from '../dev/fake-estimate-provider';
import type { EstimateProvider } from '../src/ai/providers';

export function createFailingProvider(error: Error): EstimateProvider {
  return { ...fakeEstimateProvider, estimateMeal: () => Promise.reject(error) };
}

/** A provider whose meal estimates wait until the test settles them or their signal aborts. */
export function createControlledProvider() {
  const events = new EventEmitter();
  const firstCall = once(events, 'call');
  return {
    ...fakeEstimateProvider,
    async estimateMeal(request, context) {
      events.emit('call');
      await once(events, 'resolve', { signal: context.signal });
      return fakeEstimateProvider.estimateMeal(request, context);
    },
    waitForCall: () => firstCall,
    resolveCalls: () => events.emit('resolve'),
    rejectCalls: () => events.emit('error', new Error('Provider failure')),
  } satisfies EstimateProvider & Record<string, unknown>;
}
