import type { NavigatorScreenParams } from '@react-navigation/native';

export type TabParamList = {
  Circles: undefined;
  Checklist: undefined;
  /** `focusedCircleId` centers the map on that circle. */
  Map: { focusedCircleId?: number } | undefined;
  Search: undefined;
  Settings: undefined;
};

export type RootStackParamList = {
  SignIn: undefined;
  Tabs: NavigatorScreenParams<TabParamList> | undefined;
  /** `circleIds` is the list that Previous and Next step through. */
  CircleDetail: { circleId: number; circleIds: number[] };
  ColorLabels: undefined;
};
