import type { SkPath } from '@shopify/react-native-skia';
import { fireEvent, render, screen } from '@testing-library/react-native';
import { scaleLinear } from 'd3-scale';
import type { ChartLayout, ChartPoint } from './chart-types';
import { GraphLine } from './graph-line';

/** One slot is 10 points wide, and 1,000 units of value are 25 points high. */
const LAYOUT: ChartLayout = {
  width: 300,
  height: 100,
  slotCount: 30,
  minValue: 0,
  maxValue: 4000,
  scaleX: scaleLinear([0, 30], [0, 300]),
  scaleY: scaleLinear([0, 4000], [100, 0]),
};

/** Returns the end of each segment of the Skia path, as [x, y] in the coordinates of the plot. */
async function listDrawnVertices(points: ChartPoint[]) {
  await render(<GraphLine layout={LAYOUT} points={points} color="weight" />);
  const [graph] = screen.container.queryAll(({ props }) => 'onLayout' in props);
  if (!graph) throw new Error('GraphLine rendered no view with an onLayout prop');
  const { left, top, width, height } = graph.props.style;
  await fireEvent(graph, 'layout', { nativeEvent: { layout: { width, height } } });
  const path: SkPath = screen.container.queryAll(({ props }) => 'path' in props)[0]?.props.path;
  return path
    .toCmds()
    .map((command) => [Math.round(left + command.at(-2)), Math.round(top + command.at(-1))]);
}

it('draws every one of unevenly spaced points', async () => {
  const points = [1, 2, 3, 4, 17, 28, 29].map((x) => ({ x, value: 2000 }));

  const vertices = await listDrawnVertices(points);

  expect(vertices.map(([x]) => x)).toEqual([10, 20, 30, 40, 170, 280, 290]);
});

it('draws a peak at its full height', async () => {
  const points = [
    { x: 10, value: 1000 },
    { x: 15, value: 3000 },
    { x: 20, value: 1000 },
  ];

  const vertices = await listDrawnVertices(points);

  expect(vertices.map(([, y]) => y)).toEqual([75, 25, 75]);
});
