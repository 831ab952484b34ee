import type { ReactElement, Ref } from 'react';

import {
  NavigationContainer,
  type InitialState,
  type NavigationContainerRef,
} from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';

import type { RootStackParamList } from '@/types/navigation';
import { useAppSelector } from '@hooks/useAppSelector';
import { useReduceMotion } from '@hooks/useReduceMotion';
import { AdjustmentEditorScreen } from '@screens/AdjustmentEditor/AdjustmentEditorScreen';
import { AlertsScreen } from '@screens/AlertsScreen';
import { BlockedAuthorsScreen } from '@screens/BlockedAuthorsScreen';
import { ExportImportScreen } from '@screens/ExportImport/ExportImportScreen';
import { RecordingsScreen } from '@screens/Recordings/RecordingsScreen';
import { ReedDetailScreen } from '@screens/ReedDetail/ReedDetailScreen';
import { ReedEditorScreen } from '@screens/ReedEditor/ReedEditorScreen';
import { ReportsScreen } from '@screens/Reports/ReportsScreen';
import { RetireRulesScreen } from '@screens/RetireRulesScreen';
import { RoutineEditorScreen } from '@screens/RoutineEditor/RoutineEditorScreen';
import { RoutinesScreen } from '@screens/Routines/RoutinesScreen';
import { SessionScreen } from '@screens/Session/SessionScreen';
import { SessionEditorScreen } from '@screens/SessionEditor/SessionEditorScreen';
import { SetupScreen } from '@screens/Setup/SetupScreen';
import { RestoreScreen } from '@screens/SignIn/RestoreScreen';
import { SignInCodeScreen } from '@screens/SignIn/SignInCodeScreen';
import { SignInEmailScreen } from '@screens/SignIn/SignInEmailScreen';
import { ThreadScreen } from '@screens/Thread/ThreadScreen';
import { ThreadComposerScreen } from '@screens/ThreadComposer/ThreadComposerScreen';
import { WelcomeScreen } from '@screens/WelcomeScreen';
import { WrapUpScreen } from '@screens/WrapUp/WrapUpScreen';

import { TabNavigator } from './TabNavigator';
import { useNavigationTheme } from './useNavigationTheme';

const Stack = createNativeStackNavigator<RootStackParamList>();

type RootNavigatorProps = {
  ref?: Ref<NavigationContainerRef<RootStackParamList>>;
  initialState?: InitialState;
};

export const RootNavigator = (props: RootNavigatorProps): ReactElement => {
  const navigationTheme = useNavigationTheme();
  const isMotionReduced = useReduceMotion();
  const hasCompletedWelcome = useAppSelector(
    state => state.preferences.hasCompletedWelcome,
  );

  return (
    <NavigationContainer
      theme={navigationTheme}
      documentTitle={{ enabled: false }}
      {...props}
    >
      <Stack.Navigator
        screenOptions={{
          headerShown: false,
          // From iOS 26 the default is true, which competes with scrubbing and row swipes.
          fullScreenGestureEnabled: false,
          animation: isMotionReduced ? 'none' : 'default',
        }}
      >
        {hasCompletedWelcome ? (
          <>
            <Stack.Screen name="Tabs" component={TabNavigator} />
            <Stack.Screen name="ReedDetail" component={ReedDetailScreen} />
            <Stack.Screen name="Recordings" component={RecordingsScreen} />
            <Stack.Screen name="Routines" component={RoutinesScreen} />
            <Stack.Screen
              name="RoutineEditor"
              component={RoutineEditorScreen}
            />
            <Stack.Screen name="Setup" component={SetupScreen} />
            <Stack.Screen name="RetireRules" component={RetireRulesScreen} />
            <Stack.Screen name="Alerts" component={AlertsScreen} />
            <Stack.Screen name="Thread" component={ThreadScreen} />
            <Stack.Screen name="Reports" component={ReportsScreen} />
            <Stack.Screen
              name="BlockedAuthors"
              component={BlockedAuthorsScreen}
            />
            <Stack.Screen name="ExportImport" component={ExportImportScreen} />
            {/* Cards, not native modals, which would cover the app's toasts. */}
            <Stack.Group
              screenOptions={{
                animation: isMotionReduced ? 'none' : 'slide_from_bottom',
              }}
            >
              <Stack.Screen name="ReedEditor" component={ReedEditorScreen} />
              <Stack.Screen
                name="AdjustmentEditor"
                component={AdjustmentEditorScreen}
              />
              <Stack.Screen name="Session" component={SessionScreen} />
              <Stack.Screen name="WrapUp" component={WrapUpScreen} />
              <Stack.Screen
                name="SessionEditor"
                component={SessionEditorScreen}
              />
              <Stack.Screen
                name="ThreadComposer"
                component={ThreadComposerScreen}
              />
            </Stack.Group>
          </>
        ) : (
          <Stack.Screen name="Welcome" component={WelcomeScreen} />
        )}
        <Stack.Screen name="SignInEmail" component={SignInEmailScreen} />
        <Stack.Screen name="SignInCode" component={SignInCodeScreen} />
        <Stack.Screen name="Restore" component={RestoreScreen} />
      </Stack.Navigator>
    </NavigationContainer>
  );
};
