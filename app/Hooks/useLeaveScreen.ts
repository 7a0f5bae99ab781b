import { useNavigation } from '@react-navigation/native';

/** Goes back, or to the tabs when nothing is behind, as after an import that ended Onboarding. */
export function useLeaveScreen(): () => void {
  const navigation = useNavigation();
  return () =>
    navigation.canGoBack() ? navigation.goBack() : navigation.reset({ routes: [{ name: 'Tabs' }] });
}
