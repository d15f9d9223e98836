import { buildStepLines } from './step-lines';

it('starts a new line at each change of value and after a gap', () => {
  expect(buildStepLines([2000, 2000, 1800, null, 1800])).toEqual([
    [
      { x: 0, value: 2000 },
      { x: 2, value: 2000 },
    ],
    [
      { x: 2, value: 1800 },
      { x: 3, value: 1800 },
    ],
    [
      { x: 4, value: 1800 },
      { x: 5, value: 1800 },
    ],
  ]);
});
