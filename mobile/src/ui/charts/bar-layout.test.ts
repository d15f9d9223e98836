import { layOutBar, limitOutlier, type BarArrangement } from './bar-layout';
import type { ChartLayout } from './chart-types';

/** Zero is at y = 100, and 10 units of value are 1 point high. */
const LAYOUT: ChartLayout = {
  width: 200,
  height: 200,
  slotCount: 2,
  minValue: -1000,
  maxValue: 1000,
  scaleX: (x) => 100 * x,
  scaleY: (value) => 100 - value / 10,
};

function layOutValues(values: number[], arrangement: BarArrangement = 'stacked') {
  return layOutBar(
    LAYOUT,
    values.map((value) => ({ value, color: 'intake' })),
    0,
    arrangement,
  );
}

describe('layOutBar', () => {
  it.each([
    ['a surplus upward', 300, { y: 70, height: 30 }],
    ['a deficit downward', -300, { y: 100, height: 30 }],
    ['zero at the minimum height', 0, { y: 98, height: 2 }],
    ['a value beyond the axis up to its edge', 8000, { y: 0, height: 100 }],
  ])('draws %s', (_, value, expectedRect) => {
    expect(layOutValues([value])).toMatchObject([expectedRect]);
  });

  it('ends a stack at the sum of its segments', () => {
    expect(layOutValues([600, 200])).toMatchObject([
      { y: 40, height: 60 },
      { y: 20, height: 19 },
    ]);
  });

  it('centers a pair in its slot', () => {
    expect(layOutValues([600, 200], 'paired')).toMatchObject([
      { x: 19, width: 30 },
      { x: 51, width: 30 },
    ]);
  });
});

describe('limitOutlier', () => {
  it('limits a single extreme value', () => {
    expect(limitOutlier([-400, -500, 9000, 200], 400)).toEqual([-400, -500, 750, 200]);
  });

  it('keeps two large values', () => {
    expect(limitOutlier([-400, 8000, 9000, 200], 400)).toEqual([-400, 8000, 9000, 200]);
  });
});
