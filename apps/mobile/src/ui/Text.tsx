import type { ReactNode } from 'react';
import { Text as NativeText, type TextProps as NativeTextProps } from 'react-native';
import { type ColorName, typography, useColors } from './theme';

interface TextProps extends NativeTextProps {
  variant?: keyof typeof typography;
  color?: ColorName;
}

export function Text({ variant = 'body', color = 'text', style, ...props }: TextProps): ReactNode {
  const colors = useColors();
  // Android scales a line height past maxFontSizeMultiplier, so such text gets its font's own.
  const { lineHeight, ...font } = typography[variant];
  const variantStyle = props.maxFontSizeMultiplier === undefined ? { ...font, lineHeight } : font;
  // flexShrink makes long text wrap inside a row.
  return <NativeText {...props} style={[variantStyle, { color: colors[color], flexShrink: 1 }, style]} />;
}
