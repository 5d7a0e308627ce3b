import {
  createBottomTabNavigator,
  type BottomTabNavigationOptions,
} from '@react-navigation/bottom-tabs';
import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';

import {Icon, type IconName} from '@bhunadi/mobile/src/components/Icon';
import type {TabRoutes} from '@bhunadi/mobile/src/navigation/routes';
import {TabBar} from '@bhunadi/mobile/src/navigation/TabBar';
import {FieldListScreen} from '@bhunadi/mobile/src/screens/FieldListScreen/FieldListScreen';
import {HistoryScreen} from '@bhunadi/mobile/src/screens/HistoryScreen/HistoryScreen';
import {SettingsScreen} from '@bhunadi/mobile/src/screens/SettingsScreen/SettingsScreen';

const Tab = createBottomTabNavigator<TabRoutes>();

const createTabOptions = (
  title: string,
  icon: IconName,
): BottomTabNavigationOptions => ({
  title,
  tabBarIcon: ({color, size}) => <Icon name={icon} color={color} size={size} />,
});

export const TabNavigator = (): ReactNode => {
  const {t} = useTranslation();
  return (
    <Tab.Navigator
      screenOptions={{headerShown: false}}
      tabBar={props => <TabBar {...props} />}>
      <Tab.Screen
        name="FieldList"
        component={FieldListScreen}
        options={createTabOptions(t('fields.title'), 'sprout')}
      />
      <Tab.Screen
        name="History"
        component={HistoryScreen}
        options={createTabOptions(t('history.title'), 'history')}
      />
      <Tab.Screen
        name="Settings"
        component={SettingsScreen}
        options={createTabOptions(t('settings.title'), 'cog')}
      />
    </Tab.Navigator>
  );
};
