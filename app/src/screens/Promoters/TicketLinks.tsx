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
import {useLinkActions} from '../../components/useLinkActions';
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
  const {share, copy} = useLinkActions({title: name, url});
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
            onPress={copy}
          />
          {share && (
            <IconButton
              icon={Share2}
              variant="main"
              label={t('promoters.links.share', {name})}
              onPress={share}
            />
          )}
        </>
      }
    />
  );
};
