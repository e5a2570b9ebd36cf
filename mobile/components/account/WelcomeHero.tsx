import { Image } from 'expo-image';
import { LinearGradient } from 'expo-linear-gradient';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import gift from '@/assets/gift.svg';
import plant from '@/assets/plant.svg';
import radio from '@/assets/radio.svg';
import { Text } from '@/components/ui/Text';
import { radius, space } from '@/theme/metrics';
import { fixedColors, lightPalette } from '@/theme/palettes';

/** On a shorter screen the pictures give way to the form. */
const ROOMY_HEIGHT = 700;

export function WelcomeHero(): ReactNode {
  const { t } = useTranslation();
  const { top } = useSafeAreaInsets();
  const roomy = useWindowDimensions().height >= ROOMY_HEIGHT;

  return (
    <LinearGradient
      colors={fixedColors.welcomeGradient}
      start={{ x: 0, y: 0 }}
      end={{ x: 1, y: 1 }}
      style={[styles.hero, { paddingTop: top + space.xl }]}
    >
      <View style={[styles.glow, styles.highGlow]} />
      <View style={[styles.glow, styles.lowGlow]} />
      {roomy && (
        <View aria-hidden style={styles.fan}>
          {[
            { picture: plant, place: styles.left },
            { picture: radio, place: styles.right },
            { picture: gift, place: styles.front },
          ].map(({ picture, place }, index) => (
            <View key={index} style={[styles.card, place]}>
              <Image source={picture} alt="" contentFit="contain" style={styles.picture} />
            </View>
          ))}
        </View>
      )}
      <Text
        variant="display"
        role="heading"
        center
        maxFontSizeMultiplier={1.3}
        style={[styles.ink, roomy && styles.large]}
      >
        {t('common.appName')}
      </Text>
      <Text center style={styles.ink}>
        {t('account.tagline')}
      </Text>
    </LinearGradient>
  );
}

// The gradient is the same in both themes, and so is what lies on it.
const styles = StyleSheet.create({
  hero: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.xs,
    overflow: 'hidden',
    paddingHorizontal: space.gutter,
    paddingBottom: radius.panel + space.xl,
  },
  glow: {
    position: 'absolute',
    width: 300,
    height: 300,
    borderRadius: radius.pill,
    backgroundColor: lightPalette.glint,
  },
  highGlow: { top: -100, right: -100 },
  lowGlow: { bottom: -90, left: -140 },
  fan: { width: 290, height: 150, alignItems: 'center', marginBottom: space.gutter },
  card: {
    position: 'absolute',
    width: 96,
    height: 118,
    padding: space.sm,
    borderWidth: 6,
    borderColor: lightPalette.card,
    borderRadius: radius.tile,
    backgroundColor: lightPalette.well,
    boxShadow: `0 6px 16px ${lightPalette.shade}`,
  },
  left: { top: 24, left: 10, transform: [{ rotate: '-13deg' }] },
  right: { top: 24, right: 10, transform: [{ rotate: '13deg' }] },
  front: { width: 116, height: 142 },
  picture: { flex: 1 },
  ink: { color: lightPalette.onBrand },
  large: { fontSize: 40, lineHeight: 48 },
});
