import type { AiServices } from '../../src/services/ai-services';
import type { OverrideContext } from './override-context';

export function createAiOverrides(context: OverrideContext): Partial<AiServices> {
  return {};
}
