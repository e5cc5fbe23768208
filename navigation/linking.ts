import type { LinkingOptions } from '@react-navigation/native';

import { ROOT_ROUTES, type AccessStage } from './accessStage';
import type { StackParamList } from './routes';

const NEW_KICK_PATH = /^\/*new-kick\/?([?#]|$)/i;

function getNewKickRoutes(stage: AccessStage, isEntitled: boolean): (keyof StackParamList)[] {
  const rootRoute = ROOT_ROUTES[stage];
  if (stage === 'subscriber') return [rootRoute, 'Capture'];
  return isEntitled || stage === 'locked' ? [rootRoute] : [rootRoute, 'Paywall'];
}

/**
 * `uprights://new-kick` is the only link. Other paths, such as the sign-in redirects, are ignored,
 * and no query parameter reaches a screen.
 */
export function createLinking(
  stage: AccessStage,
  isEntitled: boolean,
): LinkingOptions<StackParamList> {
  return {
    prefixes: ['uprights://'],
    // With initialRouteName, a link opens above the current screens and does not reset them.
    config: { initialRouteName: ROOT_ROUTES[stage], screens: {} },
    getStateFromPath: (path) =>
      NEW_KICK_PATH.test(path)
        ? { routes: getNewKickRoutes(stage, isEntitled).map((name) => ({ name })) }
        : undefined,
  };
}
