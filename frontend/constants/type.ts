import { NotoSansDevanagari_400Regular } from '@expo-google-fonts/noto-sans-devanagari/400Regular';
import { NotoSansDevanagari_600SemiBold } from '@expo-google-fonts/noto-sans-devanagari/600SemiBold';
import { NotoSansGujarati_400Regular } from '@expo-google-fonts/noto-sans-gujarati/400Regular';
import { NotoSansGujarati_600SemiBold } from '@expo-google-fonts/noto-sans-gujarati/600SemiBold';
import { NunitoSans_400Regular } from '@expo-google-fonts/nunito-sans/400Regular';
import { NunitoSans_700Bold } from '@expo-google-fonts/nunito-sans/700Bold';
import { NunitoSans_800ExtraBold } from '@expo-google-fonts/nunito-sans/800ExtraBold';
import type { Script } from '@neeljyot/domain/scripts';

export const FONT_FILES = {
  NunitoSans_400Regular,
  NunitoSans_700Bold,
  NunitoSans_800ExtraBold,
  NotoSansGujarati_400Regular,
  NotoSansGujarati_600SemiBold,
  NotoSansDevanagari_400Regular,
  NotoSansDevanagari_600SemiBold,
};

export type Weight = 'regular' | 'bold' | 'heavy';

type Face = Record<Weight, keyof typeof FONT_FILES> & { leading: number };

/** Vowel signs stand above and below the line, so the Indian scripts need more of it. */
export const FACES: Record<Script, Face> = {
  latin: {
    regular: 'NunitoSans_400Regular',
    bold: 'NunitoSans_700Bold',
    heavy: 'NunitoSans_800ExtraBold',
    leading: 1.37,
  },
  gujarati: {
    regular: 'NotoSansGujarati_400Regular',
    bold: 'NotoSansGujarati_600SemiBold',
    heavy: 'NotoSansGujarati_600SemiBold',
    leading: 1.55,
  },
  devanagari: {
    regular: 'NotoSansDevanagari_400Regular',
    bold: 'NotoSansDevanagari_600SemiBold',
    heavy: 'NotoSansDevanagari_600SemiBold',
    leading: 1.55,
  },
};

export const TEXT_VARIANTS = {
  amount: { size: 34, weight: 'heavy' },
  title: { size: 26, weight: 'heavy' },
  heading: { size: 22, weight: 'heavy' },
  subheading: { size: 18, weight: 'bold' },
  strong: { size: 16, weight: 'bold' },
  body: { size: 16, weight: 'regular' },
  smallStrong: { size: 14, weight: 'bold' },
  small: { size: 14, weight: 'regular' },
  tag: { size: 13, weight: 'bold' },
} satisfies Record<string, { size: number; weight: Weight }>;
export type TextVariant = keyof typeof TEXT_VARIANTS;
