import type { ReactNode } from 'react';
import { useWindowDimensions } from 'react-native';

import type { Colour } from '@/constants/colours';
import { space } from '@/constants/layout';
import { TEXT_VARIANTS, type TextVariant } from '@/constants/type';

import { Stack, Wrap } from './Layout';
import { largestScaleFor, Text, type TextLook } from './Text';

/** A character of an amount is on average at most this wide, as a share of the type's size. */
const CHARACTER_WIDTH = 0.55;

/** The screen's gutters and a card's padding. */
const MARGINS = 4 * space.lg;

const AMOUNT_VARIANTS: TextVariant[] = ['amount', 'title', 'heading'];

/** The type in which a figure stays on one line of a card, leaving `beside` points of it free. */
export function useFigureType(figure: string, wished: TextVariant, beside = 0) {
  const { width } = useWindowDimensions();
  const largest = (width - MARGINS - beside) / (figure.length * CHARACTER_WIDTH);
  const choices = wished === 'amount' ? AMOUNT_VARIANTS : [wished];
  const variant =
    choices.find((each) => TEXT_VARIANTS[each].size <= largest) ?? choices.at(-1) ?? wished;
  const scale = Math.min(largest / TEXT_VARIANTS[variant].size, largestScaleFor(variant));
  return { variant, maxFontSizeMultiplier: Math.max(1, scale) };
}

interface FigureProps extends TextLook {
  children: string;
  /** How much of the card's line other things take. */
  beside?: number;
  /** Other figures that take this place in turn, so that the size does not jump between them. */
  among?: string[];
}

/** An amount or a number. Neither a factory's crores nor large text break it across lines. */
export function Figure({ variant = 'amount', beside, among = [], ...text }: FigureProps) {
  const longest = among.reduce((a, b) => (b.length > a.length ? b : a), text.children);
  return <Text {...useFigureType(longest, variant, beside)} {...text} />;
}

interface HeadlineProps {
  label: string;
  pill: ReactNode;
  figure: string;
  colour?: Colour;
  /** The small print. */
  children: ReactNode;
}

/** The top of a card that is about one amount. */
export function FigureHeadline({ label, pill, figure, colour, children }: HeadlineProps) {
  return (
    <Stack>
      <Wrap spread>
        <Text colour={colour ?? 'secondary'}>{label}</Text>
        {pill}
      </Wrap>
      <Figure colour={colour}>{figure}</Figure>
      {children}
    </Stack>
  );
}
