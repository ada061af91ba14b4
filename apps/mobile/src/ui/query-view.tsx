import type { UseQueryResult } from '@tanstack/react-query';
import CloudAlert from 'lucide-react-native/icons/cloud-alert';
import SearchX from 'lucide-react-native/icons/search-x';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { getErrorText } from '../api/error-texts';
import { useIsOnline } from '../api/online';
import { hasErrorCode } from '../api/request-error';
import { EmptyState } from './empty-state';
import { ListSkeleton } from './skeleton';
import { SPACING } from './theme';

interface QueryViewProps<Data> {
  query: Pick<UseQueryResult<Data>, 'data' | 'error' | 'isFetching'> & { refetch: () => Promise<unknown> };
  skeleton?: ReactNode;
  /** Set inside a padded container, where the skeleton needs no margin of its own. */
  isInline?: boolean;
  children: (data: Data) => ReactNode;
}

/** Shows the loading, offline and error states of `query`. Cached data stays, unless the record is gone. */
export function QueryView<Data>({
  query,
  skeleton = <ListSkeleton />,
  isInline,
  children,
}: QueryViewProps<Data>): ReactNode {
  const { data, error, isFetching, refetch } = query;
  const isOnline = useIsOnline();
  if (hasErrorCode(error, 'not_found')) return <EmptyState icon={SearchX} {...getErrorText(error)} />;
  if (data !== undefined) return children(data);
  if (!isOnline)
    return (
      <EmptyState icon={WifiOff} title="Not available offline" message="This will load as soon as you’re connected." />
    );
  if (error && !isFetching)
    return (
      <EmptyState
        icon={CloudAlert}
        {...getErrorText(error)}
        action={{ label: 'Retry', onPress: () => void refetch() }}
      />
    );
  return <View style={!isInline && { paddingHorizontal: SPACING.lg }}>{skeleton}</View>;
}
