import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import type { ReactNode } from 'react';
import { useHasSession } from '../../hooks/useConnection';
import { AboutScreen } from '../about/AboutScreen';
import { LicencesScreen } from '../about/LicencesScreen';
import { AlertsScreen } from '../alerts/AlertsScreen';
import { CatScreen } from '../cat/CatScreen';
import { ClusterScreen } from '../cluster/ClusterScreen';
import { FaxChartScreen } from '../fax/FaxChartScreen';
import { FaxGalleryScreen } from '../fax/FaxGalleryScreen';
import { LogbookScreen } from '../logbook/LogbookScreen';
import { MacroEditorScreen } from '../macros/MacroEditorScreen';
import { MacrosScreen } from '../macros/MacrosScreen';
import { MapScreen } from '../map/MapScreen';
import { MemoryEditorScreen } from '../memories/MemoryEditorScreen';
import { MidiScreen } from '../midi/MidiScreen';
import { OperateScreen } from '../operate/OperateScreen';
import { QsoEditorScreen } from '../qsoEditor/QsoEditorScreen';
import { RadioEditorScreen } from '../radioEditor/RadioEditorScreen';
import { RadiosScreen } from '../radios/RadiosScreen';
import { SettingsScreen } from '../settings/SettingsScreen';
import { SetupGuideScreen } from '../setupGuide/SetupGuideScreen';
import { LotwSetupScreen } from '../uploads/LotwSetupScreen';
import { DetailLayout } from './DetailLayout';
import { MainTabBar } from './MainTabBar';
import type { MainTabParams, RadioStackParams, RootStackParams } from './routes';

const RootStack = createNativeStackNavigator<RootStackParams>();
const MainTabs = createBottomTabNavigator<MainTabParams>();
const RadioStack = createNativeStackNavigator<RadioStackParams>();

const SCREEN_OPTIONS = { headerShown: false };

function RadioNavigator(): ReactNode {
  const hasSession = useHasSession();
  return (
    <RadioStack.Navigator screenOptions={SCREEN_OPTIONS}>
      <RadioStack.Screen name="Radios" component={RadiosScreen} />
      {/* The swipe-back gesture would compete with the waterfall and the dial. */}
      {hasSession && (
        <RadioStack.Screen
          name="Operate"
          component={OperateScreen}
          options={{ gestureEnabled: false }}
        />
      )}
    </RadioStack.Navigator>
  );
}

function MainNavigator(): ReactNode {
  return (
    <MainTabs.Navigator
      screenOptions={SCREEN_OPTIONS}
      tabBar={(props) => <MainTabBar {...props} />}
    >
      <MainTabs.Screen name="Radio" component={RadioNavigator} />
      <MainTabs.Screen name="Log" component={LogbookScreen} />
      <MainTabs.Screen name="Cluster" component={ClusterScreen} />
      <MainTabs.Screen name="Map" component={MapScreen} />
      <MainTabs.Screen name="Settings" component={SettingsScreen} />
    </MainTabs.Navigator>
  );
}

/** No screen is a native modal: on iOS that would cover the sheets and the transmit frame. */
export function RootNavigator(): ReactNode {
  return (
    <RootStack.Navigator screenOptions={SCREEN_OPTIONS}>
      <RootStack.Screen name="Main" component={MainNavigator} />
      <RootStack.Group screenLayout={({ children }) => <DetailLayout>{children}</DetailLayout>}>
        <RootStack.Screen name="FaxChart" component={FaxChartScreen} />
        <RootStack.Screen name="FaxGallery" component={FaxGalleryScreen} />
        <RootStack.Screen name="MacroEditor" component={MacroEditorScreen} />
        <RootStack.Screen name="Macros" component={MacrosScreen} />
        <RootStack.Screen name="MemoryEditor" component={MemoryEditorScreen} />
        <RootStack.Screen name="LotwSetup" component={LotwSetupScreen} />
        <RootStack.Screen name="QsoEditor" component={QsoEditorScreen} />
        <RootStack.Screen name="RadioEditor" component={RadioEditorScreen} />
        <RootStack.Screen name="SetupGuide" component={SetupGuideScreen} />
        <RootStack.Screen name="Cat" component={CatScreen} />
        <RootStack.Screen name="Midi" component={MidiScreen} />
        <RootStack.Screen name="Alerts" component={AlertsScreen} />
        <RootStack.Screen name="About" component={AboutScreen} />
        <RootStack.Screen name="Licences" component={LicencesScreen} />
      </RootStack.Group>
    </RootStack.Navigator>
  );
}
