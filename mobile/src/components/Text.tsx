import type {ReactNode} from 'react';
import {
  Text as NativeText,
  StyleSheet,
  type TextProps as NativeTextProps,
} from 'react-native';

import type {Language} from '@bhunadi/common/src/languages';
import {useLanguage} from '@bhunadi/mobile/src/hooks/useLanguage';
import {colors, typography, type TextVariant} from '@bhunadi/mobile/src/theme';
import {getFontFamily} from '@bhunadi/mobile/src/translations/fonts';

export type TextProps = NativeTextProps & {
  variant?: TextVariant;
  color?: string;
  align?: 'left' | 'center' | 'right';
};

type Props = TextProps & {
  /** Its fonts must already be loaded; TextInLanguage loads them. */
  fontLanguage?: Language;
};

export const Text = ({
  variant = 'body',
  color = colors.text,
  align,
  fontLanguage,
  style,
  ...props
}: Props): ReactNode => {
  const appLanguage = useLanguage();
  const {fontSize, lineHeight, weight} = typography[variant];
  const fontFamily = getFontFamily(fontLanguage ?? appLanguage, weight);

  return (
    <NativeText
      style={[
        styles.text,
        {color, fontFamily, fontSize, lineHeight, textAlign: align},
        style,
      ]}
      {...props}
    />
  );
};

const styles = StyleSheet.create({
  // Text in a row wraps instead of overflowing.
  text: {flexShrink: 1, minWidth: 0},
});
