import ChartColumn from 'lucide-react-native/icons/chart-column';
import ChartLine from 'lucide-react-native/icons/chart-line';
import Ellipsis from 'lucide-react-native/icons/ellipsis';
import { useState, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { CardHeaderButton } from '../../components/sharing/card-header-button';
import type { CardConfig } from '../../domain/card-configs';
import { Card, CardHeader } from '../../ui/card';
import { getCardHeading } from './card-headings';
import { CardMenu } from './card-menu';
import { ChartCardBody, type ChartCardProps } from './chart-card-body';
import { useUpdateCardConfig } from './use-card-configs';

function RunningTotalButton({ config: { cardId, isCumulative } }: { config: CardConfig }): ReactElement {
  const { t } = useTranslation();
  const updateConfig = useUpdateCardConfig(cardId);
  return (
    <CardHeaderButton
      icon={isCumulative ? ChartColumn : ChartLine}
      label={t(isCumulative ? 'trends.balance.showDailyBars' : 'trends.balance.showRunningTotal')}
      onPress={() => updateConfig({ isCumulative: !isCumulative })}
    />
  );
}

export function ChartCard(props: ChartCardProps): ReactElement {
  const {
    definition,
    config,
    data: { period, summaries },
  } = props;
  const { t } = useTranslation();
  const [isMenuOpen, setIsMenuOpen] = useState(false);
  const heading = getCardHeading(t, config.cardId);
  const hasRunningTotal =
    config.cardId === 'balance' && period.size !== 'day' && summaries.some(({ isLogged }) => isLogged);

  function renderCard(buttons?: ReactNode): ReactElement {
    return (
      <Card>
        <CardHeader {...heading} trailing={buttons} />
        <ChartCardBody {...props} />
      </Card>
    );
  }

  return renderCard(
    <>
      {hasRunningTotal && <RunningTotalButton config={config} />}
      <CardHeaderButton
        icon={Ellipsis}
        label={t('trends.menu.open', { title: heading.title })}
        onPress={() => setIsMenuOpen(true)}
      />
      {isMenuOpen && (
        <CardMenu
          config={config}
          period={period}
          comparisonIds={definition.comparisonIds}
          imageContent={renderCard()}
          onClose={() => setIsMenuOpen(false)}
        />
      )}
    </>,
  );
}
