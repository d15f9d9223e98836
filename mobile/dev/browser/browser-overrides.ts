import type { Services } from '../../src/services/services';
import { createAiOverrides } from './ai-overrides';
import { createDataOverrides } from './data-overrides';
import { createFoodOverrides } from './food-overrides';
import { createHealthOverrides } from './health-overrides';
import type { OverrideContext } from './override-context';
import { createPlusOverrides } from './plus-overrides';
import { createSharingOverrides } from './sharing-overrides';

export function createBrowserOverrides(context: OverrideContext): Partial<Services> {
  return {
    ...createHealthOverrides(context),
    ...createSharingOverrides(context),
    ...createAiOverrides(context),
    ...createPlusOverrides(context),
    ...createDataOverrides(context),
    ...createFoodOverrides(context),
  };
}
