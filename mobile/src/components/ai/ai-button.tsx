import Sparkles from 'lucide-react-native/icons/sparkles';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import type { ComponentProps, ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useIsOnline } from '../../hooks/use-is-online';
import { Button } from '../../ui/button';

/** A button for an AI feature. Offline it is disabled and says why. */
export function AiButton(buttonProps: ComponentProps<typeof Button>): ReactElement {
  const { t } = useTranslation();
  return useIsOnline() ? (
    <Button icon={Sparkles} {...buttonProps} />
  ) : (
    <Button {...buttonProps} icon={WifiOff} label={t('ai.needsConnection')} isDisabled />
  );
}
