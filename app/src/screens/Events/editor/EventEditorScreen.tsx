import {skipToken} from '@reduxjs/toolkit/query/react';
import {useTranslation} from 'react-i18next';
import {useEventQuery} from '../../../api/events';
import {QueryFallback} from '../../../components/QueryFallback';
import {Screen} from '../../../components/Screen';
import type {RouteProps} from '../../../navigation/screens';
import {EventEditor} from './EventEditor';

export const EventEditorScreen = ({route}: RouteProps<'EventEditor'>) => {
  const {t} = useTranslation();
  const id = route.params?.id;
  const query = useEventQuery(id ? {params: {id}} : skipToken);

  return id && !query.currentData ? (
    <Screen title={t('events.editor.title')}>
      <QueryFallback query={query} />
    </Screen>
  ) : (
    <EventEditor key={id} event={query.currentData} />
  );
};
