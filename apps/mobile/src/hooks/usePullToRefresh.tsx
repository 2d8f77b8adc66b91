import { useQueryClient } from '@tanstack/react-query';
import { useState, type ReactElement } from 'react';
import { RefreshControl, type RefreshControlProps } from 'react-native';
import { useTheme } from '../themes/theme';

/** A list's `refreshControl`, which reads everything on screen again. */
export function usePullToRefresh(): ReactElement<RefreshControlProps> {
  const { colors } = useTheme();
  const queries = useQueryClient();
  const [refreshing, setRefreshing] = useState(false);

  async function refresh(): Promise<void> {
    setRefreshing(true);
    await queries.invalidateQueries();
    setRefreshing(false);
  }

  return (
    <RefreshControl
      refreshing={refreshing}
      onRefresh={refresh}
      tintColor={colors.good}
      colors={[colors.good]}
      progressBackgroundColor={colors.card}
    />
  );
}
