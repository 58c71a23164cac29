import { splitByScript } from '@neeljyot/domain/scripts';
import { Children, type ReactNode } from 'react';
import { Text as NativeText, type TextProps } from 'react-native';

import { colours, tones, type Colour, type Tone } from '@/constants/colours';
import { FACES, TEXT_VARIANTS, type TextVariant } from '@/constants/type';

export interface TextLook {
  variant?: TextVariant;
  colour?: Colour;
  tone?: Tone;
  centred?: boolean;
}

// At the largest system sizes, type that is already large would fit only a few letters a line.
const LARGEST_SCALED_SIZE = 46;

/** The face follows the letters, not the app's language: a Gujarati name on an English screen too. */
export function fontFor(content: ReactNode, variant: TextVariant) {
  const letters = Children.toArray(content).filter((child) => typeof child === 'string');
  const indic = splitByScript(letters.join('')).find(({ script }) => script !== 'latin');
  const face = FACES[indic?.script ?? 'latin'];
  const { size, weight } = TEXT_VARIANTS[variant];
  // Conjuncts are finer than Latin letters, so the smallest sizes go up by one.
  const fontSize = indic && size < TEXT_VARIANTS.body.size ? size + 1 : size;
  return { fontFamily: face[weight], fontSize, lineHeight: Math.round(fontSize * face.leading) };
}

export const largestScaleFor = (variant: TextVariant) =>
  LARGEST_SCALED_SIZE / TEXT_VARIANTS[variant].size;

export function Text({
  variant = 'body',
  colour = 'text',
  tone,
  centred,
  style,
  ...rest
}: TextLook & TextProps) {
  const look = {
    color: tone ? tones[tone].text : colours[colour],
    textAlign: centred ? ('center' as const) : undefined,
    flexShrink: 1,
  };
  return (
    <NativeText
      maxFontSizeMultiplier={largestScaleFor(variant)}
      style={[fontFor(rest.children, variant), look, style]}
      {...rest}
    />
  );
}

/** The small heading over a card's rows or a group of controls. */
export function Caption({ children }: { children: string }) {
  return (
    <Text
      role="heading"
      aria-level={2}
      variant="tag"
      colour="secondary"
      style={{ textTransform: 'uppercase' }}
    >
      {children}
    </Text>
  );
}
