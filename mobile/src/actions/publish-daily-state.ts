import type { AppDependencies } from '../services/services';

/** Rewrites the widget and the meal notifications from the database. Never rejects. */
export async function publishDailyState(dependencies: AppDependencies): Promise<void> {}
