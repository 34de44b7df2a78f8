import type { ReactElement } from 'react';
import { Text as NativeText, type TextProps as NativeTextProps } from 'react-native';
import { tv, type VariantProps } from 'tailwind-variants';

const textStyles = tv({
  variants: {
    variant: {
      title: 'font-sans-semibold text-[26px] leading-[32px]',
      heading: 'font-sans-semibold text-[20px] leading-[26px]',
      subheading: 'font-sans-semibold text-[16px] leading-[22px]',
      body: 'font-sans text-[16px] leading-[22px]',
      compact: 'font-sans text-[14px] leading-[20px]',
      secondary: 'font-sans text-[13px] leading-[18px]',
      caption: 'font-sans text-[12px] leading-[16px]',
      overline: 'font-sans-semibold text-[12px] leading-[16px] tracking-[0.6px] uppercase',
      value: 'font-mono-medium text-[20px] leading-[26px]',
      largeValue: 'font-mono-medium text-[32px] leading-[40px]',
    },
    font: {
      regular: 'font-sans',
      medium: 'font-sans-medium',
      semibold: 'font-sans-semibold',
      mono: 'font-mono',
      monoMedium: 'font-mono-medium',
    },
    color: {
      foreground: 'text-foreground',
      'foreground-muted': 'text-foreground-muted',
      stale: 'text-stale',
      background: 'text-background',
      primary: 'text-primary',
      'on-primary': 'text-on-primary',
      'chart-series': 'text-chart-series',
      success: 'text-success',
      warning: 'text-warning',
      danger: 'text-danger',
    },
  },
  defaultVariants: { variant: 'body', color: 'foreground' },
});

type TextProps = NativeTextProps & VariantProps<typeof textStyles>;
export type TextColor = NonNullable<TextProps['color']>;

/** WCAG 1.4.4 requires text to scale to 200%. */
export const MAX_FONT_SCALE = 2;

/** A nested `Text` inherits nothing, so it repeats its parent's `variant`. */
export function Text({ variant, font, color, className, ...props }: TextProps): ReactElement {
  return (
    <NativeText
      maxFontSizeMultiplier={MAX_FONT_SCALE}
      className={textStyles({ variant, font, color, className })}
      {...props}
    />
  );
}
