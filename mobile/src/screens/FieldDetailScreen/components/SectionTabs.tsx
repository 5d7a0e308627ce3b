import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {TouchableRipple} from 'react-native-paper';

import {Text} from '@bhunadi/mobile/src/components/Text';
import {colors, TOUCH_TARGET_SIZE} from '@bhunadi/mobile/src/theme';

const TABS = [
  {section: 'readings', titleKey: 'fieldDetail.readings'},
  {section: 'trends', titleKey: 'trends.title'},
] as const;

export type Section = (typeof TABS)[number]['section'];

type Props = {selectedSection: Section; onSelect: (section: Section) => void};

export const SectionTabs = ({selectedSection, onSelect}: Props): ReactNode => {
  const {t} = useTranslation();
  return (
    <View role="tablist" style={styles.tabs}>
      {TABS.map(({section, titleKey}) => {
        const isSelected = section === selectedSection;
        return (
          <TouchableRipple
            key={section}
            role="tab"
            aria-selected={isSelected}
            onPress={() => onSelect(section)}
            style={[styles.tab, isSelected && styles.selectedTab]}>
            <Text
              variant="label"
              align="center"
              color={isSelected ? colors.primaryDark : colors.secondaryText}>
              {t(titleKey)}
            </Text>
          </TouchableRipple>
        );
      })}
    </View>
  );
};

const styles = StyleSheet.create({
  tabs: {flexDirection: 'row'},
  tab: {
    flex: 1,
    minHeight: TOUCH_TARGET_SIZE,
    justifyContent: 'center',
    borderBottomWidth: 3,
    borderBottomColor: colors.border,
  },
  selectedTab: {borderBottomColor: colors.primary},
});
