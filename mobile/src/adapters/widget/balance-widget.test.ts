import { NOW } from '../../../dev/seeds/builders';
import { buildDemoDay } from '../../../dev/seeds/demo-day';
import { createHealthTestContext } from '../../../test/health-test-context';
import { createWidgetRenderer, listWidgetNodes, listWidgetTexts } from '../../../test/widget-runtime';
import { refreshWidget } from '../../actions/refresh-widget';
import type { Language } from '../../domain/settings';
import type { HomeWidget } from '../../services/home-widget';

jest.mock('@expo/ui/swift-ui', () => ({}));
jest.mock('@expo/ui/swift-ui/modifiers', () => ({}));
jest.mock('@expo/ui/jetpack-compose', () => ({}));
jest.mock('@expo/ui/jetpack-compose/modifiers', () => ({}));
jest.mock('expo-widgets', () => ({ createWidget: jest.fn() }));

function loadWidget(platform: 'ios' | 'android') {
  const { createWidget } = jest.requireMock('expo-widgets');
  const nativeWidget = { updateTimeline: jest.fn(), updateSnapshot: jest.fn() };
  createWidget.mockReturnValue(nativeWidget);
  const homeWidget: HomeWidget = jest.requireActual(`./balance-widget.${platform}`).createHomeWidget();
  const [, layoutSource, initialProps] = createWidget.mock.lastCall;

  async function publishDemoDay(language: Language) {
    const context = await createHealthTestContext({ ...buildDemoDay(language), settings: { language } });
    refreshWidget({ ...context, homeWidget });
  }

  return {
    ...nativeWidget,
    initialProps,
    publishDemoDay,
    renderLayout: createWidgetRenderer(platform, layoutSource),
  };
}

describe('on iOS', () => {
  const widget = loadWidget('ios');

  async function renderDemoDay(environment: object, language: Language = 'en') {
    await widget.publishDemoDay(language);
    const [[currentEntry]] = widget.updateTimeline.mock.lastCall;
    return widget.renderLayout(currentEntry.props, environment);
  }

  it('adds a timeline entry for midnight', async () => {
    await widget.publishDemoDay('en');

    expect(widget.updateTimeline.mock.lastCall).toMatchObject([
      [{ date: NOW }, { date: new Date('2027-01-15T00:00') }],
    ]);
  });

  it.each([
    ['systemSmall', 'en', 'Balance|−312|kcal|770 kcal left|Updated 15:20'],
    ['systemSmall', 'ja', '収支|−312|kcal|残り 770 kcal|15:20 更新'],
    ['systemMedium', 'en', 'Balance|−312|kcal|Left today|770|kcal|Eaten|1,130|Burned|1,442|Updated 15:20'],
  ] as const)('shows the numbers in %s in %s', async (widgetFamily, language, expectedTexts) => {
    const tree = await renderDemoDay({ widgetFamily }, language);

    expect(listWidgetTexts(tree).join('|')).toBe(expectedTexts);
  });

  it.each([
    ['light', '#FFFFFF'],
    ['dark', '#181E1C'],
  ])('sets the %s container background', async (colorScheme, color) => {
    const tree = await renderDemoDay({ colorScheme });

    expect(tree.props.modifiers?.at(-1)).toMatchObject({ $type: 'containerBackground', style: { color } });
  });

  it('uses only views that the widget extension can draw', async () => {
    const nodes = listWidgetNodes(await renderDemoDay({ widgetFamily: 'systemMedium' }));

    expect(new Set(nodes.map(({ type }) => type))).toEqual(
      new Set([
        'HStackView',
        'VStackView',
        'ZStackView',
        'CapsuleView',
        'CircleView',
        'SpacerView',
        'TextView',
      ]),
    );
  });

  it('renders before the app has run', () => {
    expect(listWidgetTexts(widget.renderLayout(widget.initialProps, {}))).toEqual(['–', 'kcal']);
  });
});

describe('on Android', () => {
  const widget = loadWidget('android');

  async function renderDemoDay(environment: object, language: Language = 'en') {
    await widget.publishDemoDay(language);
    const [props] = widget.updateSnapshot.mock.lastCall;
    return widget.renderLayout(props, environment);
  }

  it.each([
    ['en', 'Balance|Thu, Jan 14|−312|kcal|770 kcal left|Eaten|1,130|Burned|1,442|Updated 15:20'],
    ['ja', '収支|1月14日（木）|−312|kcal|残り 770 kcal|摂取|1,130|消費|1,442|15:20 更新'],
  ] as const)('shows the numbers with their date in %s', async (language, expectedTexts) => {
    expect(listWidgetTexts(await renderDemoDay({}, language)).join('|')).toBe(expectedTexts);
  });

  it.each([
    ['light', '#FFFFFF'],
    ['dark', '#181E1C'],
  ])('sets the %s background', async (colorScheme, color) => {
    const tree = await renderDemoDay({ colorScheme });

    expect(tree.props.modifiers).toContainEqual({ $type: 'background', color });
  });

  it('uses only views that an app widget can draw', async () => {
    const nodes = listWidgetNodes(await renderDemoDay({}));

    expect(new Set(nodes.map(({ type }) => type))).toEqual(
      new Set(['ColumnView', 'RowView', 'BoxView', 'LinearProgressIndicatorView', 'TextView']),
    );
  });

  it('renders before the app has run', () => {
    expect(listWidgetTexts(widget.renderLayout(widget.initialProps, {}))).toEqual(['–', 'kcal']);
  });
});
