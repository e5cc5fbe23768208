import type { NavigatorScreenParams } from '@react-navigation/native';
import type { NativeStackScreenProps } from '@react-navigation/native-stack';

import type { ClipRefusalCode } from '../domain/clips/clipRefusal';

export type TabParamList = {
  Home: undefined;
  History: undefined;
  Progress: undefined;
  Drills: undefined;
};

/** Every route. The route guard in RootNavigator mounts only those that the user may open. */
export type StackParamList = {
  Welcome: undefined;
  Questionnaire: undefined;
  PlanPreview: undefined;
  Paywall: undefined;
  AccountChoice: undefined;

  Settings: undefined;
  EditAnswers: undefined;
  Kickers: undefined;
  AddKicker: undefined;
  EditKicker: { kickerId: string };
  Backup: undefined;
  Privacy: undefined;
  Terms: undefined;
  Licences: undefined;

  Tabs: NavigatorScreenParams<TabParamList> | undefined;
  Plan: undefined;
  Season: undefined;
  Misses: undefined;
  Capture: { refusalCode?: ClipRefusalCode } | undefined;
  Record: undefined;
  Practice: undefined;
  /** `practiceId` is as `getPracticeId` returns it. */
  PracticeSummary: { practiceId: string };
  /** `practiceId` is that of a hands-free practice to add to. */
  Chart: { practiceId?: string } | undefined;
  Trim: { recordingId: string };
  Analysing: { kickId: string };
  Review: { kickId: string };
  Compare: { kickId: string };
};

export type ScreenProps<Name extends keyof StackParamList> = NativeStackScreenProps<
  StackParamList,
  Name
>;

declare global {
  namespace ReactNavigation {
    // eslint-disable-next-line @typescript-eslint/no-empty-object-type -- types useNavigation()
    interface RootParamList extends StackParamList {}
  }
}
