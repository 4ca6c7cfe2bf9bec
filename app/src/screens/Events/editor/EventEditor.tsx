import {
  MAX_TICKET_TYPES,
  type VenueEvent,
} from '@ropeline/core/contract/events';
import Plus from 'lucide-react-native/icons/plus';
import {useMemo, useState} from 'react';
import {useFieldArray} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {v4 as uuid} from 'uuid';
import {
  useCreateEventMutation,
  useEditEventMutation,
} from '../../../api/events';
import {Button} from '../../../components/Button';
import {Columns} from '../../../components/Columns';
import {FormScreen} from '../../../components/form/FormScreen';
import {TextField} from '../../../components/form/TextField';
import {useSchemaForm} from '../../../components/form/useSchemaForm';
import {Section} from '../../../components/Section';
import {Stack} from '../../../components/Stack';
import {toast} from '../../../components/toast';
import {useGo} from '../../../navigation/useGo';
import {useTonight} from '../../../store/clock';
import {useVenue} from '../../../store/hooks';
import {blankType, eventFormFor, valuesOf} from './eventForm';
import {HoursFields} from './HoursFields';
import {TicketTypeFields} from './TicketTypeFields';

type Props = {event?: VenueEvent};

export const EventEditor = ({event}: Props) => {
  const {t} = useTranslation();
  const go = useGo();
  const venue = useVenue();
  const tonight = useTonight();
  const [create] = useCreateEventMutation();
  const [edit] = useEditEventMutation();
  const schema = useMemo(() => eventFormFor(venue), [venue]);
  const [localId] = useState(() => uuid());
  const [ticketTypesVersion] = useState(event?.ticketTypesVersion);

  const form = useSchemaForm({
    schema,
    defaults: event
      ? valuesOf(event, venue)
      : {
          name: '',
          description: '',
          night: tonight,
          startTime: '22:00',
          endTime: '04:00',
          endDate: null,
          ticketTypes: [blankType(t('events.editor.firstType'))],
        },
    onSubmit: async (body, changes) => {
      if (!event) {
        const {id} = await create({body: {...body, localId}}).unwrap();
        return go.replace('TicketSales', {id});
      }
      await edit({
        params: {id: event.id},
        body: {...changes, ticketTypesVersion},
      }).unwrap();
      toast.success(t('common.saved'));
      go.back();
    },
  });
  const types = useFieldArray({
    control: form.control,
    name: 'ticketTypes',
    keyName: 'key',
  });

  return (
    <FormScreen
      form={form}
      width="wide"
      title={t(event ? 'events.editor.title' : 'events.editor.newTitle')}
      subtitle={event && t(`events.saleStates.${event.status}`)}
      submitLabel={t(event ? 'common.save' : 'events.editor.saveDraft')}>
      <Columns max={2} gap={24}>
        <Stack>
          <TextField
            form={form}
            name="name"
            kind="name"
            label={t('events.editor.name')}
          />
          <HoursFields form={form} event={event} />
          <TextField
            form={form}
            name="description"
            kind="note"
            optional
            label={t('events.editor.description')}
            hint={t('events.editor.descriptionHint')}
          />
        </Stack>
        <Section
          title={t('events.editor.types')}
          detail={
            types.fields.length === 0 ? t('events.editor.noTypes') : undefined
          }>
          {types.fields.map(({key, id}, index) => (
            <TicketTypeFields
              key={key}
              form={form}
              index={index}
              saved={event?.ticketTypes.find(type => type.id === id)}
              onRemove={() => types.remove(index)}
            />
          ))}
          {types.fields.length < MAX_TICKET_TYPES && (
            <Button
              icon={Plus}
              variant="outlined"
              label={t('events.editor.addType')}
              onPress={() => types.append(blankType())}
            />
          )}
        </Section>
      </Columns>
    </FormScreen>
  );
};
