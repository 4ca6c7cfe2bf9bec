import {useTranslation} from 'react-i18next';
import {EmptyState} from '../../components/EmptyState';
import {Screen} from '../../components/Screen';
import {useGo} from '../../navigation/useGo';

const pictures = {
  forbidden: 'lock',
  notFound: 'search',
  unexpected: 'rope',
} as const;

type Props = {problem: keyof typeof pictures; onRetry?: () => void};

export const ProblemScreen = ({problem, onRetry}: Props) => {
  const {t} = useTranslation();
  const go = useGo();
  return (
    <Screen title={t('common.appName')}>
      <EmptyState
        picture={pictures[problem]}
        title={t(`errors.${problem}Title`)}
        message={t(`errors.${problem}`)}
        action={{
          label: t(onRetry ? 'common.retry' : 'errors.goBack'),
          onPress: onRetry ?? go.back,
        }}
      />
    </Screen>
  );
};
