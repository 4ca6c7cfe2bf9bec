import type {Invite, StaffMember} from '@ropeline/core/contract/staff';
import {partition} from 'es-toolkit';
import UserPlus from 'lucide-react-native/icons/user-plus';
import {useState, type ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {useInvitesQuery, useStaffQuery} from '../../api/staff';
import {EmptyState} from '../../components/EmptyState';
import {QueryView} from '../../components/QueryView';
import {Screen} from '../../components/Screen';
import {SectionTitle} from '../../components/SectionTitle';
import {Stack} from '../../components/Stack';
import {GUTTER} from '../../constants/theme';
import type {RouteProps} from '../../navigation/screens';
import {InviteRow} from './InviteRow';
import {InviteSheet} from './InviteSheet';
import {MemberRow} from './MemberRow';
import {MemberSheet} from './MemberSheet';
import {NewInviteSheet} from './NewInviteSheet';

export const StaffScreen = ({route}: RouteProps<'Staff'>) => {
  const {t} = useTranslation();
  const staff = useStaffQuery();
  const {currentData: invites} = useInvitesQuery();
  const wantsPromoter = route.params?.invite === 'promoter';
  const [inviting, setInviting] = useState(wantsPromoter);
  const [openInvite, setOpenInvite] = useState<Invite>();
  const [openMember, setOpenMember] = useState<StaffMember>();

  const [active, deactivated] = partition(
    staff.currentData ?? [],
    member => member.active,
  );
  const owners = active.filter(({role}) => role === 'owner');
  const isAlone = staff.currentData?.length === 1 && invites?.length === 0;

  const memberRow = (member: StaffMember) => (
    <MemberRow key={member.id} member={member} onOpen={setOpenMember} />
  );
  const inviteRow = (invite: Invite) => (
    <InviteRow key={invite.id} invite={invite} onOpen={setOpenInvite} />
  );
  const group = (title: string, rows: ReactNode[] = []) =>
    rows.length > 0 && (
      <Stack gap={4}>
        <SectionTitle title={title} />
        <View style={styles.rows}>{rows}</View>
      </Stack>
    );

  return (
    <Screen
      title={t('staff.title')}
      mainAction={{
        icon: UserPlus,
        label: t('staff.invite.title'),
        onPress: () => setInviting(true),
      }}>
      <QueryView query={staff}>
        {() => (
          <>
            {group(t('staff.groups.invited'), invites?.map(inviteRow))}
            {group(t('staff.groups.active'), active.map(memberRow))}
            {group(t('staff.groups.deactivated'), deactivated.map(memberRow))}
          </>
        )}
      </QueryView>
      {isAlone && (
        <EmptyState
          picture="people"
          title={t('staff.empty.title')}
          message={t('staff.empty.message')}
        />
      )}
      {inviting && (
        <NewInviteSheet
          role={wantsPromoter ? 'promoter' : 'door'}
          onClose={() => setInviting(false)}
        />
      )}
      {openInvite && (
        <InviteSheet
          invite={openInvite}
          onClose={() => setOpenInvite(undefined)}
        />
      )}
      {openMember && (
        <MemberSheet
          member={openMember}
          isLastOwner={openMember.role === 'owner' && owners.length === 1}
          onClose={() => setOpenMember(undefined)}
        />
      )}
    </Screen>
  );
};

const styles = StyleSheet.create({rows: {marginHorizontal: -GUTTER}});
