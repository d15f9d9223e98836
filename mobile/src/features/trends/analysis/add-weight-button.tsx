import { useNavigation } from '@react-navigation/native';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useIsSharedImage } from '../../../components/sharing/shared-image-context';
import { Button } from '../../../ui/button';

export function AddWeightButton(): ReactElement | null {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isSharedImage = useIsSharedImage();
  if (isSharedImage) return null;
  return (
    <Button
      icon={Plus}
      label={t('analysis.requirements.addWeight')}
      tone="secondary"
      isCompact
      onPress={() => navigation.navigate('AddEntry', { kind: 'weight' })}
    />
  );
}
