import Eye from 'lucide-react-native/icons/eye';
import EyeOff from 'lucide-react-native/icons/eye-off';
import {useState} from 'react';
import type {FieldValues} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {IconButton} from '../IconButton';
import {TextField, type TextFieldProps} from './TextField';

export const PasswordField = <Values extends FieldValues, Output>(
  props: TextFieldProps<Values, Output>,
) => {
  const {t} = useTranslation();
  const [shown, setShown] = useState(false);
  return (
    <TextField
      kind="code"
      autoComplete="current-password"
      {...props}
      secureTextEntry={!shown}
      action={
        <IconButton
          variant="quiet"
          icon={shown ? EyeOff : Eye}
          label={t(shown ? 'common.hideTyping' : 'common.showTyping')}
          onPress={() => setShown(!shown)}
        />
      }
    />
  );
};
