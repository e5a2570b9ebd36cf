import { DMSans_400Regular } from '@expo-google-fonts/dm-sans/400Regular';
import { DMSans_500Medium } from '@expo-google-fonts/dm-sans/500Medium';
import { DMSans_700Bold } from '@expo-google-fonts/dm-sans/700Bold';
import { Fraunces_700Bold } from '@expo-google-fonts/fraunces/700Bold';

export const fontFiles = { DMSans_400Regular, DMSans_500Medium, DMSans_700Bold, Fraunces_700Bold };

export const fonts = {
  serif: 'Fraunces_700Bold',
  regular: 'DMSans_400Regular',
  medium: 'DMSans_500Medium',
  bold: 'DMSans_700Bold',
} as const satisfies Record<string, keyof typeof fontFiles>;

export const textVariants = {
  display: { fontFamily: fonts.serif, fontSize: 32, lineHeight: 40 },
  title: { fontFamily: fonts.serif, fontSize: 24, lineHeight: 32 },
  heading: { fontFamily: fonts.serif, fontSize: 20, lineHeight: 28 },
  subheading: { fontFamily: fonts.serif, fontSize: 18, lineHeight: 24 },
  body: { fontFamily: fonts.regular, fontSize: 16, lineHeight: 24 },
  label: { fontFamily: fonts.regular, fontSize: 14, lineHeight: 20 },
  caption: { fontFamily: fonts.regular, fontSize: 12, lineHeight: 16 },
} as const;
export type TextVariant = keyof typeof textVariants;
