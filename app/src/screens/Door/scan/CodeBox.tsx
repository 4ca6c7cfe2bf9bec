import {MAX_CODE_LENGTH} from '@ropeline/core/ticketCodes';
import ArrowRight from 'lucide-react-native/icons/arrow-right';
import KeyboardIcon from 'lucide-react-native/icons/keyboard';
import {useRef, useState} from 'react';
import {useTranslation} from 'react-i18next';
import type {TextInput} from 'react-native';
import {IconButton} from '../../../components/IconButton';
import {Inline} from '../../../components/Inline';
import {Input} from '../../../components/Input';
import {themedStyles, usePalette} from '../../../constants/palette';
import {radius} from '../../../constants/theme';
import {ScannerInput} from './ScannerInput';

type Props = {listening: boolean; onCode: (code: string) => void};

/** Takes a code from a thumb, and otherwise from a barcode scanner. */
export const CodeBox = ({listening, onCode}: Props) => {
  const {t} = useTranslation();
  const styles = useStyles();
  const {secondary} = usePalette();
  const input = useRef<TextInput>(null);
  const [code, setCode] = useState('');
  const [typing, setTyping] = useState(false);

  const take = (text: string) => {
    if (text.trim()) onCode(text);
  };
  const submit = () => {
    take(code);
    setCode('');
    input.current?.blur();
  };

  return (
    <Inline style={[styles.box, typing && styles.typing]}>
      <KeyboardIcon size={20} color={secondary} />
      <Input
        ref={input}
        aria-label={t('door.scan.code')}
        placeholder={t('door.scan.codeHint')}
        value={code}
        onChangeText={setCode}
        onSubmitEditing={submit}
        onFocus={() => setTyping(true)}
        onBlur={() => setTyping(false)}
        autoCapitalize="none"
        autoComplete="off"
        autoCorrect={false}
        enterKeyHint="go"
        maxLength={MAX_CODE_LENGTH}
      />
      {code !== '' && (
        <IconButton
          icon={ArrowRight}
          variant="main"
          label={t('door.scan.check')}
          onPress={submit}
        />
      )}
      <ScannerInput listening={listening && !typing} onCode={take} />
    </Inline>
  );
};

const useStyles = themedStyles(palette => ({
  box: {
    flex: 1,
    minHeight: palette.control + 2,
    paddingLeft: 16,
    borderRadius: radius.round,
    borderWidth: 1,
    borderColor: palette.outline,
    backgroundColor: palette.card,
  },
  typing: {borderColor: palette.accent},
}));
