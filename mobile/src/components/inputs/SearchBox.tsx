import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import {Searchbar} from 'react-native-paper';

import {colors, radii, spacing} from '@bhunadi/mobile/src/theme';

type Props = {
  placeholder: string;
  value: string;
  onChangeText: (text: string) => void;
};

export const SearchBox = (props: Props): ReactNode => {
  const {t} = useTranslation();
  return (
    <Searchbar
      {...props}
      aria-label={props.placeholder}
      searchAccessibilityLabel={t('general.search')}
      clearAccessibilityLabel={t('general.clearSearch')}
      autoCorrect={false}
      style={styles.box}
    />
  );
};

const styles = StyleSheet.create({
  box: {
    marginHorizontal: spacing.md,
    marginTop: spacing.md,
    borderRadius: radii.md,
    borderWidth: 1,
    borderColor: colors.outline,
    backgroundColor: colors.surface,
  },
});
