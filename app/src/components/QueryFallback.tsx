import {useTranslation} from 'react-i18next';
import {ApiFailure, failedWith, isOffline, messageOf} from '../api/failure';
import {EmptyState} from './EmptyState';
import {Loading} from './Loading';

export type QueryProgress = {
  error?: unknown;
  isFetching: boolean;
  refetch: () => unknown;
};

type Props = {query: QueryProgress};

const isMistypedLink = (error: unknown) =>
  error instanceof ApiFailure && 'id' in error.fields;

/** What shows while a query has no data: that it loads, or why it did not. */
export const QueryFallback = ({query: {error, isFetching, refetch}}: Props) => {
  const {t} = useTranslation();
  if (!error) return <Loading />;
  if (failedWith(error, 403)) {
    return (
      <EmptyState
        picture="lock"
        title={t('errors.forbiddenTitle')}
        message={t('errors.forbidden')}
      />
    );
  }
  if (failedWith(error, 404) || isMistypedLink(error)) {
    return (
      <EmptyState
        picture="search"
        title={t('errors.notFoundTitle')}
        message={t('errors.notFound')}
      />
    );
  }
  return (
    <EmptyState
      picture="offline"
      title={t(isOffline(error) ? 'errors.offlineTitle' : 'errors.loadTitle')}
      message={messageOf(error)}
      action={{
        label: t('common.retry'),
        variant: 'outlined',
        busy: isFetching,
        onPress: refetch,
      }}
    />
  );
};
