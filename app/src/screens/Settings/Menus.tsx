import {useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';
import {Columns} from '../../components/Columns';
import {MenuRow} from '../../components/MenuRow';
import {RowGroup} from '../../components/RowGroup';
import {Section} from '../../components/Section';
import type {Menu} from '../../navigation/declarations';
import {useEntries} from '../../navigation/entries';
import {openAction} from '../../navigation/useGo';

type Props = {menus: readonly Menu[]};

/** The screens listed in these menus, as far as the role may open them. */
export const Menus = ({menus}: Props) => {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const entries = useEntries();

  const sections = menus.map(menu => {
    const rows = entries.filter(entry => entry.in === menu);
    if (rows.length === 0) return null;
    return (
      <Section key={menu} title={t(`navigation.menus.${menu}`)}>
        <RowGroup>
          {rows.map(({name, icon, label, hint}) => (
            <MenuRow
              key={name}
              icon={icon}
              label={t(label)}
              detail={hint && t(hint)}
              onPress={() => navigation.dispatch(openAction(name))}
            />
          ))}
        </RowGroup>
      </Section>
    );
  });
  return (
    <Columns minWidth={300} gap={20}>
      {sections}
    </Columns>
  );
};
