import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import Svg, { Circle, G, Path, Text as SvgText } from 'react-native-svg';
import { Card } from '../../ui/card';
import { FONT_FAMILY, SPACING, TYPOGRAPHY } from '../../ui/theme';
import { useColors } from '../../ui/theme-context';

const WIDTH = 326;
const HEIGHT = 92;
const TODAY_POINT = { x: 112, y: 34 };
const TARGET_LINE_Y = 66;
const HISTORY_PATH = 'M 2 9 C 16 8 22 18 38 18 S 58 27 76 27 S 98 32 112 34';
const OUTLOOK_PATH = 'M 112 34 Q 215 58 324 72';
const BAND_PATH = 'M 112 34 Q 215 50 326 55 V 90 Q 215 67 112 34 Z';

/** A drawing of the weight outlook card. It has no numbers, because it is not the user's data. */
export function OutlookIllustration(): ReactElement {
  const { t } = useTranslation();
  const { weight, surface, textSecondary } = useColors();
  const labelProps = { fill: textSecondary, fontFamily: FONT_FAMILY, fontSize: TYPOGRAPHY.caption.fontSize };
  return (
    <Card accessible role="img" aria-label={t('plus.paywall.illustration.label')} style={styles.card}>
      <Svg width="100%" height={HEIGHT} viewBox={`0 0 ${WIDTH} ${HEIGHT}`}>
        <Path d={BAND_PATH} fill={weight} fillOpacity={0.18} />
        <Path d={`M 0 ${TARGET_LINE_Y} H ${WIDTH}`} stroke={textSecondary} strokeDasharray="3 4" />
        <G fill="none" stroke={weight} strokeWidth={2.5} strokeLinecap="round">
          <Path d={HISTORY_PATH} />
          <Path d={OUTLOOK_PATH} strokeDasharray="1 6" />
        </G>
        <Circle
          cx={TODAY_POINT.x}
          cy={TODAY_POINT.y}
          r={6}
          fill={weight}
          stroke={surface}
          strokeWidth={2.5}
        />
        <SvgText {...labelProps} x={TODAY_POINT.x} y={TODAY_POINT.y - 14} textAnchor="middle">
          {t('common.today')}
        </SvgText>
        <SvgText {...labelProps} x={0} y={TARGET_LINE_Y + 16}>
          {t('plus.paywall.illustration.target')}
        </SvgText>
        <SvgText {...labelProps} x={WIDTH} y={12} textAnchor="end">
          {t('plus.paywall.illustration.example')}
        </SvgText>
      </Svg>
    </Card>
  );
}

const styles = StyleSheet.create({ card: { paddingVertical: SPACING.md } });
