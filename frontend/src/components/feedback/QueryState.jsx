import { useText } from '../../contexts/LanguageContext';
import { useDataAge } from '../../services/server/useConnection';
import { Banner } from './Banner';
import { EmptyState } from './EmptyState';
import { SkeletonList } from './Skeleton';
import { Text } from '../Text';

export function ErrorState({ error, onRetry }) {
  const { t, errorText } = useText();
  return (
    <EmptyState
      role="alert"
      icon="alert-circle-outline"
      tone="red"
      title={t('ui.loadFailed')}
      message={errorText(error)}
      action={{ label: t('ui.retry'), icon: 'refresh', variant: 'outline', onPress: () => onRetry() }}
    />
  );
}

/** The loading, offline or error state of a query that has no data yet. */
export function QueryPlaceholder({ query, skeleton = <SkeletonList /> }) {
  const { t } = useText();
  if (query.error?.code === 'offline') {
    return (
      <EmptyState
        icon="cloud-off-outline"
        tone="amber"
        title={t('ui.offlineTitle')}
        message={t('ui.offlineMessage')}
        action={{ label: t('ui.retry'), icon: 'refresh', variant: 'outline', onPress: () => query.refetch() }}
      />
    );
  }
  return query.isError ? <ErrorState error={query.error} onRetry={query.refetch} /> : skeleton;
}

/** Says that what follows is the last known state. The header tells of a missing connection, so then its age is enough. */
export function StaleNotice({ query, style }) {
  const { t } = useText();
  const age = useDataAge(query);
  if (age)
    return (
      <Text variant="caption" align="center" style={style}>
        {age}
      </Text>
    );
  if (!query.isError || query.error.code === 'offline') return null;
  const action = { label: t('ui.retry'), busy: query.isFetching, onPress: () => query.refetch() };
  return <Banner tone="amber" message={t('ui.refreshFailed')} action={action} />;
}

/** A record that is gone, or no longer this user's to see, must not live on from the cache. */
export const hasContent = (query) => query.data !== undefined && ![403, 404].includes(query.error?.status);

/** Calls `children(data)` once there is data, and keeps showing it when a refresh fails. */
export function QueryState({ query, skeleton, children }) {
  if (!hasContent(query)) return <QueryPlaceholder query={query} skeleton={skeleton} />;
  return (
    <>
      <StaleNotice query={query} />
      {children(query.data)}
    </>
  );
}
