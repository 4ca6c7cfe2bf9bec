import {useTranslation} from 'react-i18next';
import {EmptyState} from './EmptyState';

export const NoMatches = () => {
  const {t} = useTranslation();
  return (
    <EmptyState
      picture="search"
      title={t('common.noMatches.title')}
      message={t('common.noMatches.message')}
    />
  );
};
