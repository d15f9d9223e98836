import { useTranslation } from 'react-i18next';
import { useServices } from '../../hooks/use-services';
import { useShowToast } from '../../ui/toast';

export function useOpenLink(): (url: string) => void {
  const { t } = useTranslation();
  const { device } = useServices();
  const showToast = useShowToast();
  return (url) =>
    void device.openUrl(url).catch(() => showToast({ message: t('ai.linkFailed'), isError: true }));
}
