import type {TicketLink} from '@ropeline/core/contract/promoters';
import Copy from 'lucide-react-native/icons/copy';
import Share2 from 'lucide-react-native/icons/share-2';
import {useTranslation} from 'react-i18next';
import {IconButton} from '../../components/IconButton';
import {MenuRow} from '../../components/MenuRow';
import {Notice} from '../../components/Notice';
import {RowGroup} from '../../components/RowGroup';
import {Section} from '../../components/Section';
import {Text} from '../../components/Text';
import {toast} from '../../components/toast';
import {useAction} from '../../components/useAction';
import {useDevice} from '../../device/useDevice';
import {useFormat} from '../../store/useFormat';
import {joinDetails} from '../../utils/format';

export const TicketLinks = ({links}: {links: TicketLink[]}) => {
  const {t} = useTranslation();
  return (
    <Section title={t('promoters.links.title')}>
      {links.length === 0 ? (
        <Notice tone="neutral" message={t('promoters.links.none')} />
      ) : (
        <>
          <RowGroup>
            {links.map(link => (
              <LinkRow key={link.eventId} {...link} />
            ))}
          </RowGroup>
          <Text variant="small" tone="secondary">
            {t('promoters.links.detail')}
          </Text>
        </>
      )}
    </Section>
  );
};

const LinkRow = ({eventName: name, night, url, sold}: TicketLink) => {
  const {t} = useTranslation();
  const format = useFormat();
  const {sharing} = useDevice();
  const copy = useAction(async () => {
    await sharing.copy(url);
    toast.success(t('common.copied'));
  });
  const share = useAction(async () => sharing.shareLink?.({title: name, url}));
  return (
    <MenuRow
      label={name}
      detail={joinDetails(
        format.night(night),
        t('promoters.links.sold', {count: sold}),
      )}
      trailing={
        <>
          <IconButton
            icon={Copy}
            label={t('promoters.links.copy', {name})}
            onPress={copy.run}
          />
          {sharing.shareLink && (
            <IconButton
              icon={Share2}
              variant="main"
              label={t('promoters.links.share', {name})}
              onPress={share.run}
            />
          )}
        </>
      }
    />
  );
};
