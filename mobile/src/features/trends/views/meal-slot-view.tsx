import type { ReactElement } from 'react';
import { MealSlotChart } from '../../../components/charts/meal-slot-chart';
import { DayHeadline } from './day-headline';
import type { DayViewProps } from './view-props';

export function MealSlotView(props: DayViewProps): ReactElement {
  return (
    <>
      <DayHeadline {...props} />
      <MealSlotChart summary={props.summary} metric={props.metric === 'salt' ? 'salt' : 'intake'} />
    </>
  );
}
