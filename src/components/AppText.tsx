import { clsx } from 'clsx';
import { Text, type TextProps } from 'react-native';

const VARIANTS = {
  result: 'font-serif-500 text-result',
  headline: 'font-serif-500 text-headline',
  screenTitle: 'font-serif-500 text-screenTitle',
  rowTitle: 'font-serif-500 text-rowTitle',
  action: 'font-serif-500 text-action',
  prose: 'font-sans-400 text-prose',
  control: 'font-sans-500 text-control',
  note: 'font-sans-400 text-note',
  pill: 'font-sans-500 text-pill',
  eyebrow: 'font-sans-500 text-eyebrow uppercase',
};

const TONES = {
  ink: 'text-ink',
  inkSoft: 'text-inkSoft',
  inkMuted: 'text-inkMuted',
  card: 'text-card',
  brass: 'text-brass',
  brassOnInk: 'text-brassOnInk',
  success: 'text-success',
  danger: 'text-danger',
  assist: 'text-assist',
};

/** Bars stay on screen, so on a phone their text grows less, which leaves room for the content. */
export const MAX_BAR_TEXT_SCALE = 1.5;

export type TextVariant = keyof typeof VARIANTS;
export type Tone = keyof typeof TONES;

interface Props extends TextProps {
  variant: TextVariant;
  tone?: Tone;
}

export function AppText({ variant, tone = 'ink', className, ...rest }: Props) {
  return (
    <Text
      lineBreakStrategyIOS="hangul-word"
      className={clsx(
        'web:break-keep',
        VARIANTS[variant],
        TONES[tone],
        className,
      )}
      {...rest}
    />
  );
}
