import { cva } from 'class-variance-authority';
import { Text as NativeText } from 'react-native';
import { twMerge } from 'tailwind-merge';

const getTextClassName = cva('text-foreground', {
  variants: {
    variant: {
      title: 'font-heading text-2xl',
      heading: 'font-heading text-lg',
      subheading: 'font-heading text-base',
      figure: 'font-heading text-xl',
      label: 'font-label text-base',
      body: 'font-body text-base',
      secondary: 'font-body text-base text-muted-foreground',
      caption: 'font-body text-sm text-muted-foreground',
    },
  },
});

export const MAX_FONT_SCALE = 2;

export function Text({ variant = 'body', className, ...props }) {
  return (
    <NativeText
      maxFontSizeMultiplier={MAX_FONT_SCALE}
      className={twMerge(getTextClassName({ variant }), className)}
      {...props}
    />
  );
}
