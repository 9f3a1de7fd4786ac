import { createContext, useContext, type ReactNode, type Ref } from 'react';
import { Text as NativeText, type TextProps as NativeTextProps } from 'react-native';

import type { ColorName } from '../config/palettes';
import {
  getDefaultWeight,
  getItalicStyle,
  getTextMetrics,
  type FontWeight,
  type TextVariant,
} from '../config/typography';
import { useAppTheme } from '../context/AppThemeContext';

type TextProps = Omit<NativeTextProps, 'allowFontScaling'> & {
  variant?: TextVariant;
  color?: ColorName;
  weight?: FontWeight;
  align?: 'left' | 'center' | 'right';
  isItalic?: boolean;
  /** Caps the font scale, for text in a box that cannot grow. */
  maxScale?: number;
  ref?: Ref<NativeText>;
};

type InheritedFont = { variant: TextVariant; weight: FontWeight; isItalic: boolean };

const InheritedFontContext = createContext<InheritedFont | null>(null);

/** Text in the app's font, scale and spacing. A nested instance inherits the props it omits. */
export function Text({
  variant,
  color,
  weight,
  align,
  isItalic,
  maxScale = Infinity,
  style,
  children,
  ...textProps
}: TextProps): ReactNode {
  const { colors, fontScale, hasWideSpacing } = useAppTheme();
  const inheritedFont = useContext(InheritedFontContext);
  const font: InheritedFont = {
    variant: variant ?? inheritedFont?.variant ?? 'body',
    weight: weight ?? (variant ? getDefaultWeight(variant) : inheritedFont?.weight) ?? 'regular',
    isItalic: isItalic ?? inheritedFont?.isItalic ?? false,
  };
  const metrics = getTextMetrics(
    { fontScale: Math.min(fontScale, maxScale), hasWideSpacing },
    font.variant,
    font.weight,
  );
  const isRoot = inheritedFont === null;

  return (
    <NativeText
      {...textProps}
      // The theme's scale already includes the system's.
      allowFontScaling={false}
      style={[
        isRoot || variant ? metrics : { fontFamily: metrics.fontFamily },
        (isRoot || color) && { color: colors[color ?? 'text'] },
        align && { textAlign: align },
        font.isItalic && getItalicStyle(font.weight),
        style,
      ]}
    >
      {typeof children === 'string' ? (
        children
      ) : (
        <InheritedFontContext value={font}>{children}</InheritedFontContext>
      )}
    </NativeText>
  );
}
