import { Box, Column, LinearProgressIndicator, Row, Text } from '@expo/ui/jetpack-compose';
import {
  background,
  cornerRadius,
  fillMaxSize,
  fillMaxWidth,
  height,
  padding,
} from '@expo/ui/jetpack-compose/modifiers';
import { createWidget, type WidgetEnvironment } from 'expo-widgets';
import type { ReactElement } from 'react';
import { BLANK_WIDGET_SNAPSHOT } from '../../domain/widget-snapshot';
import type { HomeWidget } from '../../services/home-widget';
import { buildWidgetProps, WIDGET_NAME, type WidgetProps } from './widget-props';

/**
 * Serialized and run in the widget's own runtime, where only its arguments and @expo/ui are in scope.
 * That runtime does not report the widget's size, so one layout stretches from small to medium.
 */
function BalanceWidget({ snapshot, themes }: WidgetProps, environment: WidgetEnvironment): ReactElement {
  'widget';
  const colors = themes[environment.colorScheme === 'dark' ? 'dark' : 'light'];
  const rootModifiers = [fillMaxSize(), background(colors.surface), cornerRadius(22), padding(14, 8, 14, 8)];

  function renderValue(text: string, fontSize: number): ReactElement {
    return (
      <Text color={colors.text} maxLines={1} style={{ fontSize, fontWeight: 'bold' }}>
        {text}
      </Text>
    );
  }

  function renderLabel(text: string): ReactElement {
    return (
      <Text color={colors.textSecondary} maxLines={1} style={{ fontSize: 11 }}>
        {text}
      </Text>
    );
  }

  // Widgets ignore the weight modifier, so the two ends of a line are overlaid.
  function renderSplitLine(start: ReactElement, end: ReactElement): ReactElement {
    return (
      <Box contentAlignment="centerStart" modifiers={[fillMaxWidth()]}>
        {start}
        <Box contentAlignment="centerEnd" modifiers={[fillMaxWidth()]}>
          {end}
        </Box>
      </Box>
    );
  }

  function renderBar(label: string, valueText: string, fraction: number, color: string): ReactElement {
    return (
      <Column modifiers={[fillMaxWidth(), padding(0, 3, 0, 3)]}>
        {renderSplitLine(renderLabel(label), renderValue(valueText, 12))}
        <LinearProgressIndicator
          progress={fraction}
          color={color}
          trackColor={colors.surfaceMuted}
          modifiers={[fillMaxWidth(), height(6), cornerRadius(3)]}
        />
      </Column>
    );
  }

  if (snapshot.remainingText === '') {
    return (
      <Column horizontalAlignment="center" verticalArrangement="center" modifiers={rootModifiers}>
        {renderValue(snapshot.balanceText, 28)}
        {renderLabel(snapshot.headline || snapshot.unitText)}
      </Column>
    );
  }
  // Android cannot switch to a new snapshot at midnight, so the numbers always carry their date.
  return (
    <Column verticalArrangement="center" modifiers={rootModifiers}>
      {renderSplitLine(renderLabel(snapshot.balanceLabel), renderValue(snapshot.dateText, 11))}
      <Row verticalAlignment="bottom">
        {renderValue(snapshot.balanceText, snapshot.balanceText.length > 6 ? 22 : 28)}
        <Box modifiers={[padding(3, 0, 0, 4)]}>{renderLabel(snapshot.unitText)}</Box>
      </Row>
      {renderValue(snapshot.headline, 13)}
      {renderBar(snapshot.intakeLabel, snapshot.intakeText, snapshot.intakeFraction, colors.intake)}
      {renderBar(
        snapshot.expenditureLabel,
        snapshot.expenditureText,
        snapshot.expenditureFraction,
        colors.expenditure,
      )}
      {renderLabel(snapshot.footnote)}
    </Column>
  );
}

const widget = createWidget(WIDGET_NAME, BalanceWidget, buildWidgetProps(BLANK_WIDGET_SNAPSHOT));

export function createHomeWidget(): HomeWidget {
  return { setTimeline: ([current]) => widget.updateSnapshot(buildWidgetProps(current.snapshot)) };
}
