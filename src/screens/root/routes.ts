import type { NavigatorScreenParams } from '@react-navigation/native';
import type { NativeStackScreenProps } from '@react-navigation/native-stack';
import type { ModeFamily } from '../../services/modes/text/modem';
import type { ModelName } from '../../services/radio/models';

export type OperateTabParams = {
  Controls: undefined;
  Digital: undefined;
  CW: undefined;
  RTTY: undefined;
  Memories: undefined;
  Fax: undefined;
};

export type RadioStackParams = {
  Radios: undefined;
  Operate: NavigatorScreenParams<OperateTabParams> | undefined;
};

export type MainTabParams = {
  Radio: NavigatorScreenParams<RadioStackParams> | undefined;
  Log: undefined;
  Cluster: undefined;
  Map: { call?: string } | undefined;
  Settings: undefined;
};

export type RootStackParams = {
  Main: NavigatorScreenParams<MainTabParams> | undefined;
  FaxChart: { imageId: string };
  FaxGallery: undefined;
  MacroEditor: { family: ModeFamily; index: number };
  Macros: { family: ModeFamily };
  MemoryEditor: { channelId?: string; group?: string };
  LotwSetup: undefined;
  QsoEditor: { qsoId?: number };
  RadioEditor: { profileId?: string };
  SetupGuide: { modelName?: ModelName };
  Cat: undefined;
  Midi: undefined;
  Alerts: undefined;
  About: undefined;
  Licences: undefined;
};

export type RootScreenProps<Name extends keyof RootStackParams> = NativeStackScreenProps<
  RootStackParams,
  Name
>;

declare global {
  namespace ReactNavigation {
    interface RootParamList extends RootStackParams {}
  }
}
