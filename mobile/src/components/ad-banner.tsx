import { useNavigation } from '@react-navigation/native';
import { use, useEffect, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions } from 'react-native';
import { usePlanStatus } from '../hooks/use-account';
import { useIsOnline } from '../hooks/use-is-online';
import { useServices } from '../hooks/use-services';
import { TextButton } from '../ui/button';
import { Column } from '../ui/layout';
import { SectionHeader } from '../ui/list';
import { ScreenFocusContext } from '../ui/screen-focus';
import { SPACING } from '../ui/theme';

/** Checks again whenever the screen is shown, because the Privacy screen can change the consent. */
function useCanRequestAds(): boolean {
  const { ads } = useServices();
  const isScreenFocused = use(ScreenFocusContext);
  const [canRequestAds, setCanRequestAds] = useState(false);
  useEffect(() => {
    if (isScreenFocused) void ads.prepareAds().then(setCanRequestAds);
  }, [ads, isScreenFocused]);
  return canRequestAds;
}

function LabelledBanner(): ReactElement | null {
  const { t } = useTranslation();
  const { navigate } = useNavigation();
  const { Banner } = useServices().ads;
  const contentWidth = Math.floor(useWindowDimensions().width) - 2 * SPACING.lg;
  const canRequestAds = useCanRequestAds();
  const [isLoaded, setIsLoaded] = useState(false);
  if (!canRequestAds) return null;

  return (
    <Column gap="lg" style={!isLoaded && styles.outsideLayout}>
      {isLoaded && (
        <SectionHeader
          title={t('plus.ads.label')}
          trailing={<TextButton isInline label={t('plus.ads.remove')} onPress={() => navigate('Paywall')} />}
        />
      )}
      <Column align="center">
        <Banner width={contentWidth} onLoad={() => setIsLoaded(true)} />
      </Column>
    </Column>
  );
}

/** It takes no space unless an ad has loaded. The SDK never starts on Plus or while a renewal is due. */
export function AdBanner(): ReactElement | null {
  const { kind } = usePlanStatus();
  const isOnline = useIsOnline();
  const isFreePlan = kind === 'free' || kind === 'lapsed';
  return isOnline && isFreePlan ? <LabelledBanner /> : null;
}

// Even an empty view in the layout would receive its parent's gap.
const styles = StyleSheet.create({ outsideLayout: { position: 'absolute' } });
