import CameraOff from 'lucide-react-native/icons/camera-off';
import ImageOff from 'lucide-react-native/icons/image-off';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { AiFailureCard } from '../../components/ai/ai-failure-card';
import { AiStateCard } from '../../components/ai/ai-state-card';
import type { AiRequestState } from '../../hooks/use-ai-request';
import { useIsOnline } from '../../hooks/use-is-online';
import { useServices } from '../../hooks/use-services';
import type { PhotoFailure, PhotoSource } from '../../services/photo-picker';

interface EstimateNoticeProps {
  state: AiRequestState;
  photoFailure: PhotoFailure | null;
  onPickPhoto: (source: PhotoSource) => void;
  onEnterByHand: () => void;
  /** Rendered when there is no problem to report. */
  fallback: ReactNode;
}

/** Says what prevents an estimate, and offers the next step. */
export function EstimateNotice({
  state,
  photoFailure,
  onPickPhoto,
  onEnterByHand,
  fallback,
}: EstimateNoticeProps): ReactNode {
  const { t } = useTranslation();
  const { device } = useServices();
  const isOnline = useIsOnline();
  const manualAction = { label: t('ai.enterByHand'), onPress: onEnterByHand };
  const libraryAction = { label: t('ai.meal.choosePhoto'), onPress: (): void => onPickPhoto('library') };
  const settingsAction = {
    label: t('common.openSettings'),
    onPress: (): void => void device.openAppSettings(),
  };
  const notices = {
    cameraDenied: { icon: CameraOff, actions: [libraryAction, settingsAction] },
    photoUnreadable: { icon: ImageOff, actions: [libraryAction, manualAction] },
    offline: { icon: WifiOff, actions: [manualAction] },
  };

  const problem = photoFailure ?? (isOnline ? null : 'offline');
  if (problem !== null) {
    return (
      <AiStateCard
        {...notices[problem]}
        color="salt"
        title={t(`ai.meal.${problem}.title`)}
        message={t(`ai.meal.${problem}.message`)}
      />
    );
  }
  if (state.status === 'idle' || state.status === 'pending') return fallback;
  return <AiFailureCard state={state} extraActions={[manualAction]} />;
}
