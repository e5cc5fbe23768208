import { useNavigation, useNavigationState, useRoute } from '@react-navigation/native';

/** For a screen that is sometimes the first of the stack: undefined when it is. */
export function useBackAction(): (() => void) | undefined {
  const navigation = useNavigation();
  const { key } = useRoute();
  const isFirstRoute = useNavigationState((state) => state.routes[0].key === key);
  return isFirstRoute ? undefined : navigation.goBack;
}
