import type {Promotion} from '@ropeline/core/contract/pricing';
import {promotionStatus} from '@ropeline/core/promotions';
import Plus from 'lucide-react-native/icons/plus';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {usePromotionsQuery} from '../../api/pricing';
import {EmptyState} from '../../components/EmptyState';
import {QueryView} from '../../components/QueryView';
import {Screen} from '../../components/Screen';
import {Section} from '../../components/Section';
import {useTonight} from '../../store/clock';
import {PromotionCard} from './PromotionCard';
import {PromotionSheet} from './PromotionSheet';

const SECTIONS = [
  {name: 'current', statuses: ['running', 'upcoming']},
  {name: 'past', statuses: ['usedUp', 'ended', 'retired']},
] as const;

const sectionsOf = (promotions: Promotion[], tonight: string) =>
  SECTIONS.map(({name, statuses}) => ({
    name,
    rows: statuses.flatMap(status =>
      promotions.filter(row => promotionStatus(row, tonight) === status),
    ),
  })).filter(({rows}) => rows.length > 0);

export const PromotionsScreen = () => {
  const {t} = useTranslation();
  const tonight = useTonight();
  const query = usePromotionsQuery();
  const [editing, setEditing] = useState<{promotion?: Promotion}>();
  const add = {
    label: t('promotions.add'),
    icon: Plus,
    onPress: () => setEditing({}),
  };

  return (
    <Screen
      title={t('promotions.title')}
      mainAction={Boolean(query.data?.length) && add}>
      <QueryView query={query}>
        {promotions =>
          promotions.length > 0 ? (
            sectionsOf(promotions, tonight).map(({name, rows}) => (
              <Section key={name} title={t(`promotions.sections.${name}`)}>
                {rows.map(promotion => (
                  <PromotionCard
                    key={promotion.id}
                    promotion={promotion}
                    tonight={tonight}
                    onPress={() => setEditing({promotion})}
                  />
                ))}
              </Section>
            ))
          ) : (
            <EmptyState
              picture="ticket"
              title={t('promotions.empty.title')}
              message={t('promotions.empty.message')}
              action={add}
            />
          )
        }
      </QueryView>
      {editing && (
        <PromotionSheet {...editing} onClose={() => setEditing(undefined)} />
      )}
    </Screen>
  );
};
