import type { BottomTabScreenProps } from '@react-navigation/bottom-tabs';
import type { NavigatorScreenParams } from '@react-navigation/native';
import type { StackScreenProps } from '@react-navigation/stack';
import type { Crop, ReportContent, RiskCode, Variety } from '@rugiada/contract';

import type { CropSelection, FarmLocation } from '@/services/profile.service';

export type TabParamList = {
  Today: undefined;
  Crops: { crop: Crop; section?: 'copper_windows' } | undefined;
  Weather: undefined;
  Reports: { list: 'own' | 'nearby' } | undefined;
  Settings: undefined;
};

export type StackParamList = {
  SetupLocation: undefined;
  SetupCrops: { location: FarmLocation };
  SetupNotifications: { location: FarmLocation; cropSelection: CropSelection };
  MunicipalityList: undefined;
  Map: undefined;
  Tabs: NavigatorScreenParams<TabParamList> | undefined;
  RiskDetail: { code: RiskCode; variety: Variety | null };
  HazardDay: { date: string };
  NewReport:
    Partial<Pick<ReportContent, 'category' | 'crop' | 'variety' | 'suspectedRiskCode'>> | undefined;
  Alerts: undefined;
  EditLocation: undefined;
  EditCrops: undefined;
  PestAlertSettings: undefined;
  About: undefined;
};

export type ScreenProps<Name extends keyof StackParamList> = StackScreenProps<StackParamList, Name>;
export type TabScreenProps<Name extends keyof TabParamList> = BottomTabScreenProps<
  TabParamList,
  Name
>;
