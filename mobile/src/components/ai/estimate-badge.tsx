import Sparkles from 'lucide-react-native/icons/sparkles';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Badge } from '../../ui/badge';

/** The label that every AI output carries. */
export function EstimateBadge(): ReactElement {
  const { t } = useTranslation();
  return <Badge label={t('common.estimate')} tone="secondary" icon={Sparkles} />;
}
