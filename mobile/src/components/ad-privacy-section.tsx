import Megaphone from 'lucide-react-native/icons/megaphone';
import MegaphoneOff from 'lucide-react-native/icons/megaphone-off';
import { useEffect, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useHasPlus } from '../hooks/use-account';
import { useServices } from '../hooks/use-services';
import { Button } from '../ui/button';
import { SectionHeader } from '../ui/list';
import { StateCard } from '../ui/state-card';
import { useShowToast } from '../ui/toast';

export function AdPrivacySection(): ReactElement {
  const { t } = useTranslation();
  const { ads } = useServices();
  const showToast = useShowToast();
  const plan = useHasPlus() ? 'plus' : 'free';
  const [hasPrivacyOptions, setHasPrivacyOptions] = useState(false);
  useEffect(() => void ads.hasPrivacyOptions().then(setHasPrivacyOptions), [ads]);

  function showPrivacyOptions(): void {
    ads.showPrivacyOptions().catch(() => showToast({ message: t('plus.ads.choicesFailed'), isError: true }));
  }

  return (
    <>
      <SectionHeader title={t('plus.ads.section')} />
      <StateCard
        icon={plan === 'plus' ? MegaphoneOff : Megaphone}
        color="salt"
        title={t(`plus.ads.${plan}.title`)}
        message={t(`plus.ads.${plan}.message`)}
      >
        {hasPrivacyOptions && (
          <Button isCompact tone="neutral" label={t('plus.ads.choices')} onPress={showPrivacyOptions} />
        )}
      </StateCard>
    </>
  );
}
