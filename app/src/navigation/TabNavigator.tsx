import {createBottomTabNavigator} from '@react-navigation/bottom-tabs';
import {Screen} from 'src/components/layout/Screen';

import {AlertsOffer} from './components/AlertsOffer';
import {TabBar} from './components/TabBar';
import {TabHeader} from './components/TabHeader';
import {tabs} from './routes';
import type {TabParams} from './types';

const Tabs = createBottomTabNavigator<TabParams>();

export function TabNavigator() {
  return (
    <Tabs.Navigator
      backBehavior="history"
      screenOptions={{headerShown: false}}
      tabBar={props => <TabBar {...props} tabs={tabs} />}
      screenLayout={({route, children}) => (
        <Screen inTabs>
          <TabHeader title={route.name} />
          <AlertsOffer />
          {children}
        </Screen>
      )}>
      {tabs.map(({name, component}) => (
        <Tabs.Screen key={name} name={name} component={component} />
      ))}
    </Tabs.Navigator>
  );
}
