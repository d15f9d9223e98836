import { HealthScreen } from '../features/settings/health-screen';

export const HEALTH_STACK_SCREENS = { Health: HealthScreen };

export const HEALTH_SHEET_SCREENS = {};
