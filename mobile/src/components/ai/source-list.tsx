import type { Source } from '@calorie-balance/contracts/ai-request';
import ArrowUpRight from 'lucide-react-native/icons/arrow-up-right';
import Globe from 'lucide-react-native/icons/globe';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { isHttpsUrl } from '../../domain/formatted-text';
import { Icon } from '../../ui/icon';
import { Column, Separator } from '../../ui/layout';
import { Text } from '../../ui/text';
import { MIN_TOUCH_SIZE, SPACING } from '../../ui/theme';
import { Touchable } from '../../ui/touchable';
import { useOpenLink } from './use-open-link';

export function SourceList({ sources }: { sources: Source[] }): ReactElement | null {
  const { t } = useTranslation();
  const openLink = useOpenLink();
  const httpsSources = sources.filter(({ url }) => isHttpsUrl(url) && URL.canParse(url));
  if (httpsSources.length === 0) return null;

  return (
    <Column style={styles.list}>
      <Separator />
      <Text variant="caption" weight="semibold" color="textSecondary" style={styles.title}>
        {t('ai.sources')}
      </Text>
      {httpsSources.map(({ title, url }, index) => (
        <Touchable key={index} role="link" onPress={() => openLink(url)} style={styles.source}>
          <Icon icon={Globe} color="textSecondary" size={16} />
          <Column flex={1}>
            <Text variant="label" color="primary" numberOfLines={2}>
              {title}
            </Text>
            <Text
              variant="caption"
              weight="regular"
              color="textSecondary"
              numberOfLines={1}
              ellipsizeMode="head"
            >
              {new URL(url).hostname}
            </Text>
          </Column>
          <Icon icon={ArrowUpRight} color="textSecondary" size={16} />
        </Touchable>
      ))}
    </Column>
  );
}

const styles = StyleSheet.create({
  list: { marginTop: SPACING.xs },
  title: { marginTop: SPACING.md },
  source: {
    minHeight: MIN_TOUCH_SIZE,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    paddingVertical: SPACING.xs,
  },
});
