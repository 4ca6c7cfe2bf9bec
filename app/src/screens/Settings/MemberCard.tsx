import type {PropsWithChildren} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {Avatar} from '../../components/Avatar';
import {Card} from '../../components/Card';
import {Chip} from '../../components/Chip';
import {Inline} from '../../components/Inline';
import {Text} from '../../components/Text';
import {useMember, useUser} from '../../store/hooks';

export const MemberCard = ({children}: PropsWithChildren) => {
  const {t} = useTranslation();
  const {email} = useUser();
  const {displayName, role} = useMember();
  return (
    <Card>
      <Inline>
        <Avatar name={displayName} size={56} />
        <View style={styles.words}>
          <Text variant="subheading" numberOfLines={2}>
            {displayName}
          </Text>
          <Text variant="small" tone="secondary" numberOfLines={1}>
            {email}
          </Text>
          <Inline>
            <Chip tone="amber" label={t(`common.roles.${role}`)} />
          </Inline>
        </View>
      </Inline>
      {children}
    </Card>
  );
};

const styles = StyleSheet.create({words: {flex: 1, gap: 4}});
