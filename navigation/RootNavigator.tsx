import { DefaultTheme, NavigationContainer, type Theme } from '@react-navigation/native';
import { useMemo, useState, type ReactElement } from 'react';

import { getAccessStage, type AccessStage } from './accessStage';
import { createLinking } from './linking';
import { Stack } from './Stack';
import { renderSubscriberScreens } from './subscriberScreens';
import { COLORS, type ColorScheme } from '../constants/colors';
import { useAppStore } from '../hooks/useAppContext';
import { useTheme } from '../hooks/useTheme';
import { AccountChoiceScreen } from '../screens/account/AccountChoiceScreen';
import { BackupScreen } from '../screens/backup/BackupScreen';
import { AddKickerScreen } from '../screens/kickers/AddKickerScreen';
import { EditKickerScreen } from '../screens/kickers/EditKickerScreen';
import { KickersScreen } from '../screens/kickers/KickersScreen';
import { LegalScreen } from '../screens/legal/LegalScreen';
import { LicencesScreen } from '../screens/licences/LicencesScreen';
import { EditAnswersScreen } from '../screens/onboarding/EditAnswersScreen';
import { PlanPreviewScreen } from '../screens/onboarding/PlanPreviewScreen';
import { QuestionnaireScreen } from '../screens/onboarding/QuestionnaireScreen';
import { WelcomeScreen } from '../screens/onboarding/WelcomeScreen';
import { PaywallScreen } from '../screens/paywall/PaywallScreen';
import { SettingsScreen } from '../screens/settings/SettingsScreen';

/** iOS's back swipe would show the previous screen, not the previous question. */
const QUESTIONNAIRE_OPTIONS = { gestureEnabled: false };

function createNavigationTheme(scheme: ColorScheme): Theme {
  const colors = COLORS[scheme];
  return {
    dark: scheme === 'dark',
    fonts: DefaultTheme.fonts,
    colors: {
      primary: colors.link,
      background: colors.background,
      card: colors.surface,
      text: colors.primary,
      border: colors.divider,
      notification: colors.accent,
    },
  };
}

/** A stage opens at its first screen, which `ROOT_ROUTES` also names. */
function renderStageScreens(stage: AccessStage, isEntitled: boolean): ReactElement {
  const paywall = <Stack.Screen name="Paywall" component={PaywallScreen} />;
  const planPreview = <Stack.Screen name="PlanPreview" component={PlanPreviewScreen} />;

  switch (stage) {
    case 'onboarding':
      return (
        <>
          <Stack.Screen name="Welcome" component={WelcomeScreen} />
          <Stack.Screen
            name="Questionnaire"
            component={QuestionnaireScreen}
            options={QUESTIONNAIRE_OPTIONS}
          />
          {!isEntitled && paywall}
        </>
      );
    case 'preview':
      return (
        <>
          {planPreview}
          {paywall}
        </>
      );
    case 'locked':
      return (
        <>
          {paywall}
          {planPreview}
        </>
      );
    case 'account_choice':
      return <Stack.Screen name="AccountChoice" component={AccountChoiceScreen} />;
    case 'subscriber':
      return renderSubscriberScreens();
  }
}

/** The route guard: a screen that the user may not open is not mounted, so no link can reach it. */
export function RootNavigator(): ReactElement {
  const { scheme } = useTheme();
  const theme = useMemo(() => createNavigationTheme(scheme), [scheme]);
  const hasProfile = useAppStore('kickers', (state) => state.kickers.length > 0);
  const [hadProfileAtLaunch] = useState(hasProfile);
  const hasEverSubscribed = useAppStore('entitlement', (state) => state.entitlement !== null);
  const isEntitled = useAppStore('entitlement', (state) => state.isEntitled);
  const hasChosenAccount = useAppStore('account', (state) => state.hasChosenAccount);
  const isNewUser = !hadProfileAtLaunch && !hasEverSubscribed;
  const stage = getAccessStage({ hasProfile, isNewUser, isEntitled, hasChosenAccount });

  return (
    <NavigationContainer theme={theme} linking={createLinking(stage, isEntitled)}>
      {/* From iOS 26 a back swipe can start anywhere, and would take drags from the sliders. */}
      <Stack.Navigator screenOptions={{ headerShown: false, fullScreenGestureEnabled: false }}>
        {/* A new key closes the screens that two stages share, such as Settings. */}
        <Stack.Group navigationKey={stage}>
          {renderStageScreens(stage, isEntitled)}
          <Stack.Screen name="Settings" component={SettingsScreen} />
          {hasProfile && (
            <>
              <Stack.Screen name="EditAnswers" component={EditAnswersScreen} />
              <Stack.Screen name="Kickers" component={KickersScreen} />
              <Stack.Screen
                name="AddKicker"
                component={AddKickerScreen}
                options={QUESTIONNAIRE_OPTIONS}
              />
              <Stack.Screen name="EditKicker" component={EditKickerScreen} />
            </>
          )}
          <Stack.Screen name="Privacy" component={LegalScreen} />
          <Stack.Screen name="Terms" component={LegalScreen} />
          <Stack.Screen name="Licences" component={LicencesScreen} />
        </Stack.Group>
        {/* A restore can change the stage, and must stay open when it does. */}
        <Stack.Screen name="Backup" component={BackupScreen} />
      </Stack.Navigator>
    </NavigationContainer>
  );
}
