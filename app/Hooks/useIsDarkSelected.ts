import { readSettings } from '@UseCases/Settings/readSettings';
import { useColorScheme } from 'react-native';

import { useQuery } from './useQuery';

/** Whether the settings and the system ask for the dark theme. `useTheme` follows a frame later. */
export function useIsDarkSelected(): boolean {
  const { theme } = useQuery(readSettings);
  const systemScheme = useColorScheme();
  return (theme === 'system' ? systemScheme : theme) === 'dark';
}
