import type { health as english } from '../en/health';

export const health: typeof english = {
  deniedOrEmpty: '未許可、またはデータなし',
  notAvailable: '利用できません',
};
