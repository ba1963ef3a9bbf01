import { createMaterialTopTabNavigator } from '@react-navigation/material-top-tabs';
import type { ReactNode } from 'react';
import { useIsOnAir } from '../../hooks/useTransmit';
import type { OperateTabParams } from '../root/routes';
import { OperateLayout } from './OperateLayout';
import { OperateTabBar } from './OperateTabBar';
import { OPERATE_TABS } from './operateTabs';

const Tabs = createMaterialTopTabNavigator<OperateTabParams>();

export function OperateScreen(): ReactNode {
  const isOnAir = useIsOnAir();
  return (
    <Tabs.Navigator
      screenOptions={{ swipeEnabled: !isOnAir, lazy: true }}
      tabBar={(props) => <OperateTabBar {...props} />}
      layout={({ state, children }) => (
        <OperateLayout tab={OPERATE_TABS[state.index]}>{children}</OperateLayout>
      )}
    >
      {OPERATE_TABS.map(({ name, Content }) => (
        <Tabs.Screen key={name} name={name} component={Content} />
      ))}
    </Tabs.Navigator>
  );
}
