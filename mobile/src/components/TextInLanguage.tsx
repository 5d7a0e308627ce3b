import {useFonts} from 'expo-font';
import type {ReactNode} from 'react';

import type {Language} from '@bhunadi/common/src/languages';
import {Text, type TextProps} from '@bhunadi/mobile/src/components/Text';
import {getFontSources} from '@bhunadi/mobile/src/translations/fonts';

type Props = TextProps & {language: Language};

const FontLoadingText = ({language, ...props}: Props): ReactNode => {
  const [areFontsLoaded] = useFonts(getFontSources(language));
  return (
    <Text fontLanguage={areFontsLoaded ? language : undefined} {...props} />
  );
};

/** Text whose language can differ from the app's. */
export const TextInLanguage = (props: Props): ReactNode => (
  // useFonts reads its argument only on mount.
  <FontLoadingText key={props.language} {...props} />
);
