import { Capsule, Circle, HStack, Spacer, Text, VStack, ZStack } from '@expo/ui/swift-ui';
import {
  accessibilityElement,
  containerBackground,
  font,
  foregroundStyle,
  frame,
  lineLimit,
  minimumScaleFactor,
  offset,
  rotationEffect,
} from '@expo/ui/swift-ui/modifiers';
import { createWidget, type WidgetEnvironment } from 'expo-widgets';
import type { ReactElement } from 'react';
import { BLANK_WIDGET_SNAPSHOT } from '../../domain/widget-snapshot';
import type { HomeWidget } from '../../services/home-widget';
import { buildWidgetProps, WIDGET_NAME, type WidgetProps } from './widget-props';

/** Serialized and run in the widget's own runtime, where only its arguments and @expo/ui are in scope. */
function BalanceWidget({ snapshot, themes }: WidgetProps, environment: WidgetEnvironment): ReactElement {
  'widget';
  const SWEEP_DEGREES = 220;
  const SEGMENT_DEGREES = 10;
  const ARC_THICKNESS = 8;
  const ARC_GAP = 2.5;
  const colors = themes[environment.colorScheme === 'dark' ? 'dark' : 'light'];
  // A tinted home screen gives every shape one color, in which a track would hide its arc.
  const hasTracks = (environment.widgetRenderingMode ?? 'fullColor') === 'fullColor';

  function renderText(text: string, size: number, role: 'value' | 'label'): ReactElement {
    const modifiers = [
      font({ size, weight: role === 'value' ? 'bold' : 'medium' }),
      foregroundStyle(role === 'value' ? colors.text : colors.textSecondary),
      lineLimit(1),
      minimumScaleFactor(0.5),
    ];
    return <Text modifiers={modifiers}>{text}</Text>;
  }

  /** The toolkit has no arc, so one is drawn as short capsules that are rotated around the center. */
  function renderArc(
    radius: number,
    startFraction: number,
    endFraction: number,
    color: string,
  ): ReactElement {
    const startDegrees = (startFraction - 0.5) * SWEEP_DEGREES;
    const arcDegrees = (endFraction - startFraction) * SWEEP_DEGREES;
    const segmentCount = Math.ceil(arcDegrees / SEGMENT_DEGREES);
    const stepDegrees = arcDegrees / segmentCount;
    const segments = Array.from({ length: segmentCount }, (_, index) => (
      <Capsule
        key={index}
        cornerStyle="circular"
        modifiers={[
          foregroundStyle(color),
          frame({ width: (radius * stepDegrees * Math.PI) / 180 + ARC_THICKNESS, height: ARC_THICKNESS }),
          offset({ y: -radius }),
          rotationEffect(startDegrees + (index + 0.5) * stepDegrees),
        ]}
      />
    ));
    return <ZStack>{segments}</ZStack>;
  }

  function renderGauge(width: number): ReactElement {
    const height = width * 0.7;
    const outerRadius = (width - ARC_THICKNESS) / 2;
    const innerRadius = outerRadius - ARC_THICKNESS - ARC_GAP;
    return (
      <ZStack modifiers={[frame({ width, height })]}>
        <ZStack modifiers={[offset({ y: (width - height) / 2 })]}>
          {hasTracks && renderArc(outerRadius, snapshot.expenditureFraction, 1, colors.surfaceMuted)}
          {hasTracks && renderArc(innerRadius, snapshot.intakeFraction, 1, colors.surfaceMuted)}
          {renderArc(
            outerRadius,
            snapshot.restingFraction,
            snapshot.expenditureFraction,
            colors.activeEnergy,
          )}
          {renderArc(outerRadius, 0, snapshot.restingFraction, colors.expenditure)}
          {renderArc(innerRadius, 0, snapshot.intakeFraction, colors.intake)}
        </ZStack>
        <VStack spacing={-2} modifiers={[frame({ width: innerRadius * 1.55 }), offset({ y: height * 0.22 })]}>
          {renderText(snapshot.balanceLabel, 10, 'label')}
          {renderText(snapshot.balanceText, width * 0.2, 'value')}
          {renderText(snapshot.unitText, 10, 'label')}
        </VStack>
      </ZStack>
    );
  }

  function renderTotal(label: string, valueText: string, color: string): ReactElement {
    return (
      <HStack spacing={6}>
        <Circle modifiers={[foregroundStyle(color), frame({ width: 8, height: 8 })]} />
        {renderText(label, 12, 'label')}
        <Spacer />
        {renderText(valueText, 13, 'value')}
      </HStack>
    );
  }

  const rootModifiers = [accessibilityElement('combine'), containerBackground(colors.surface, 'widget')];
  if (environment.widgetFamily === 'systemSmall' || snapshot.remainingText === '') {
    return (
      <VStack spacing={5} modifiers={rootModifiers}>
        {renderGauge(120)}
        <VStack spacing={0}>
          {renderText(snapshot.headline, 14, 'value')}
          {renderText(snapshot.footnote, 10, 'label')}
        </VStack>
      </VStack>
    );
  }
  return (
    <HStack spacing={20} modifiers={rootModifiers}>
      {renderGauge(140)}
      <VStack alignment="leading" spacing={5}>
        <VStack alignment="leading" spacing={0}>
          {renderText(snapshot.remainingLabel, 12, 'label')}
          <HStack alignment="firstTextBaseline" spacing={3}>
            {renderText(snapshot.remainingText, 26, 'value')}
            {renderText(snapshot.unitText, 13, 'label')}
          </HStack>
        </VStack>
        {renderTotal(snapshot.intakeLabel, snapshot.intakeText, colors.intake)}
        {renderTotal(snapshot.expenditureLabel, snapshot.expenditureText, colors.expenditure)}
        {renderText(snapshot.footnote, 11, 'label')}
      </VStack>
    </HStack>
  );
}

const widget = createWidget(WIDGET_NAME, BalanceWidget, buildWidgetProps(BLANK_WIDGET_SNAPSHOT));

export function createHomeWidget(): HomeWidget {
  return {
    setTimeline: (timeline) =>
      widget.updateTimeline(
        timeline.map(({ startAt, snapshot }) => ({ date: startAt, props: buildWidgetProps(snapshot) })),
      ),
  };
}
