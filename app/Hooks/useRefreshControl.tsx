import { useTheme } from '@Contexts/contexts';
import { refreshDay } from '@UseCases/Day/refreshDay';
import { RefreshControl } from 'react-native';

import { useBusyAction } from './useBusyAction';

/** Returns the pull-to-refresh control that syncs Health and the calendar. */
export function useRefreshControl() {
  const { colors } = useTheme();
  const { isBusy, runBusyAction } = useBusyAction();
  return (
    <RefreshControl
      refreshing={isBusy}
      tintColor={colors.link}
      colors={[colors.primary]}
      onRefresh={() => runBusyAction(refreshDay)}
    />
  );
}
