import { type ReactNode, use } from 'react';
import { Text as NativeText, type TextProps as NativeTextProps } from 'react-native';
import { MAX_FONT_SCALE, MaxFontScaleContext } from './fontScale';
import { type ColorName, typography, useColors } from './theme';

interface TextProps extends NativeTextProps {
  variant?: keyof typeof typography;
  color?: ColorName;
}

export function Text({ variant = 'body', color = 'text', style, ...props }: TextProps): ReactNode {
  const colors = useColors();
  const maxFontScale = props.maxFontSizeMultiplier ?? use(MaxFontScaleContext);
  // Android scales a line height past maxFontSizeMultiplier, so text with a lower limit gets its font's own.
  const { lineHeight, ...font } = typography[variant];
  const variantStyle = maxFontScale < MAX_FONT_SCALE ? font : { ...font, lineHeight };
  // flexShrink makes long text wrap inside a row.
  const textStyle = [variantStyle, { color: colors[color], flexShrink: 1 }, style];
  return <NativeText {...props} maxFontSizeMultiplier={maxFontScale} style={textStyle} />;
}
