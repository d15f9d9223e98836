import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import type { Ads, BannerProps } from '../src/services/ads';
import { Column } from '../src/ui/layout';
import { Text } from '../src/ui/text';
import { useColors } from '../src/ui/theme-context';
import type { FakeAds } from './fakes/fake-ads';

/** Makes the fake's banner visible, in the manner of the ad network's test ads. */
export function addSampleBanner(ads: FakeAds): Ads {
  function SampleBanner(props: BannerProps): ReactElement | null {
    const backgroundColor = useColors().separator;
    if (!ads.state.hasInventory) return null;
    return (
      <Column align="center" justify="center" style={[styles.banner, { backgroundColor }]}>
        <Text variant="label">Test ad</Text>
        <ads.Banner {...props} />
      </Column>
    );
  }

  return { ...ads, Banner: SampleBanner };
}

const styles = StyleSheet.create({ banner: { alignSelf: 'stretch', height: 60 } });
