import { useNavigation } from '@react-navigation/native';
import Check from 'lucide-react-native/icons/check';
import { useEffect, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { AccessibilityInfo, StyleSheet } from 'react-native';
import { SheetScreen } from '../../components/stack-screen';
import { Badge } from '../../ui/badge';
import { Button } from '../../ui/button';
import { Card } from '../../ui/card';
import { Gauge } from '../../ui/gauge';
import { Icon } from '../../ui/icon';
import { Column } from '../../ui/layout';
import { Text } from '../../ui/text';
import { BenefitList } from './benefit-list';
import { usePlanStatusText } from './use-plan-status-text';

export function PlusConfirmation(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const statusText = usePlanStatusText();
  const title = t('plus.paywall.activeTitle');
  useEffect(() => AccessibilityInfo.announceForAccessibility(title), [title]);

  return (
    <SheetScreen
      title={<Badge tone="plus" label={t('common.plus')} />}
      footer={<Button label={t('common.done')} onPress={() => navigation.goBack()} />}
    >
      <Column gap="xl" justify="center" style={styles.content}>
        <Column gap="lg" align="center">
          <Gauge intakeKcal={1} restingKcal={1} activeKcal={0} fullScaleKcal={1} width={200} thickness={18}>
            <Icon icon={Check} color="text" size={60} />
          </Gauge>
          <Column gap="xs">
            <Text role="heading" variant="largeTitle" align="center">
              {title}
            </Text>
            <Text color="textSecondary" align="center">
              {statusText}
            </Text>
          </Column>
        </Column>
        <Card>
          <BenefitList />
        </Card>
      </Column>
    </SheetScreen>
  );
}

const styles = StyleSheet.create({ content: { flexGrow: 1 } });
