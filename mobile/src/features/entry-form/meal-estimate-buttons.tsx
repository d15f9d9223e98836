import type { PropsWithChildren, ReactElement } from 'react';
import { Row } from '../../ui/layout';

/** `children` are further buttons at the end of the row. */
export function MealEstimateButtons({ children }: PropsWithChildren): ReactElement {
  return <Row gap="sm">{children}</Row>;
}
