import type { ReactElement } from 'react';

export function UsualMealRow(props: {
  overview: import('../../database/today-overview').TodayOverview;
}): ReactElement | null {
  return null;
}
