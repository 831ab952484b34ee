import type { NavigatorScreenParams } from '@react-navigation/native';
import type {
  NativeStackNavigationProp,
  NativeStackScreenProps,
} from '@react-navigation/native-stack';

export type TabParamList = {
  Reeds: undefined;
  Journal: undefined;
  Compare: undefined;
  Community: undefined;
  Settings: undefined;
};

export type RootStackParamList = {
  Welcome: undefined;
  Tabs: NavigatorScreenParams<TabParamList> | undefined;

  SignInEmail: undefined;
  SignInCode: { email: string };
  Restore: undefined;

  ReedDetail: { reedId: string };
  /** Edits `reedId`, or adds a reed, prefilled from `templateReedId` if given. */
  ReedEditor: { reedId?: string; templateReedId?: string } | undefined;
  AdjustmentEditor: { reedId: string; adjustmentId?: string };

  Session: undefined;
  WrapUp: { sessionId: string };
  /** Edits `sessionId`, or adds a session by hand, on `reedId` if given. */
  SessionEditor: { sessionId?: string; reedId?: string } | undefined;
  /** Lists the recordings of `reedId`, or only those of `sessionId` if given. */
  Recordings: { reedId: string; sessionId?: string };

  Routines: undefined;
  RoutineEditor: { routineId?: string } | undefined;
  Setup: undefined;
  RetireRules: undefined;
  Alerts: undefined;
  ExportImport: undefined;

  Thread: { threadId: string };
  ThreadComposer: undefined;
  Reports: undefined;
  BlockedAuthors: undefined;
};

export type RootScreenProps<Name extends keyof RootStackParamList> =
  NativeStackScreenProps<RootStackParamList, Name>;

export type RootNavigation = NativeStackNavigationProp<RootStackParamList>;

declare global {
  namespace ReactNavigation {
    interface RootParamList extends RootStackParamList {}
  }
}
