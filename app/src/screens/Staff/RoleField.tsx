import {can, canManageRole, ROLES} from '@ropeline/core/permissions';
import {partition} from 'es-toolkit';
import Circle from 'lucide-react-native/icons/circle';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import type {FieldValues} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {FieldFrame} from '../../components/form/FieldFrame';
import {useField, type FieldProps} from '../../components/form/useField';
import {Stack} from '../../components/Stack';
import {Text} from '../../components/Text';
import {Touchable} from '../../components/Touchable';
import {themedStyles, usePalette} from '../../constants/palette';
import {radius} from '../../constants/theme';
import {useMember} from '../../store/hooks';

// The roles that are handed out most come first.
const OFFERED_ROLES = partition(
  ROLES,
  role => !can(role, 'staff.manage'),
).flat();

/** The roles that this member may grant, each with what it allows. */
export const RoleField = <Values extends FieldValues, Output>(
  props: FieldProps<Values, Output>,
) => {
  const {t} = useTranslation();
  const styles = useStyles();
  const {accentText, switchOff} = usePalette();
  const {role: ownRole} = useMember();
  const {field, frame} = useField(props);

  return (
    <FieldFrame {...frame}>
      <Stack role="radiogroup" aria-label={frame.label} gap={8}>
        {OFFERED_ROLES.filter(role => canManageRole(ownRole, role)).map(
          role => {
            const checked = role === field.value;
            const Icon = checked ? CircleCheck : Circle;
            return (
              <Touchable
                key={role}
                role="radio"
                aria-checked={checked}
                onPress={() => field.onChange(role)}
                style={[styles.role, checked && styles.checked]}>
                <Icon size={22} color={checked ? accentText : switchOff} />
                <View style={styles.words}>
                  <Text variant="strong">{t(`common.roles.${role}`)}</Text>
                  <Text variant="small" tone="secondary">
                    {t(`staff.roles.${role}`)}
                  </Text>
                </View>
              </Touchable>
            );
          },
        )}
      </Stack>
    </FieldFrame>
  );
};

const useStyles = themedStyles(palette => ({
  role: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 12,
    paddingHorizontal: 12,
    paddingVertical: 8,
    borderRadius: radius.tile,
    borderWidth: 1,
    borderColor: palette.outline,
  },
  checked: {borderColor: palette.accent, backgroundColor: palette.tint},
  words: {flex: 1},
}));
