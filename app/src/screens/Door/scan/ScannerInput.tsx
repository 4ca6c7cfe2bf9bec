import {MAX_CODE_LENGTH} from '@ropeline/core/ticketCodes';
import {useEffect, useLayoutEffect, useRef, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, TextInput} from 'react-native';

type Props = {listening: boolean; onCode: (code: string) => void};

/** Long enough to learn whether another field took the focus. */
const REFOCUS_MS = 50;

/**
 * A barcode scanner is a keyboard that types a code and Enter. This unseen field
 * keeps the focus for it, without raising the keyboard on the screen.
 */
export const ScannerInput = ({listening, onCode}: Props) => {
  const {t} = useTranslation();
  const input = useRef<TextInput>(null);
  const lastKey = useRef('');
  const [losses, setLosses] = useState(0);
  const [scans, setScans] = useState(0);

  // A phone ignores a clear() that is called before the last key has been rendered.
  useLayoutEffect(() => input.current?.clear(), [scans]);

  useEffect(() => {
    if (!listening) return;
    const timer = setTimeout(() => input.current?.focus(), REFOCUS_MS);
    return () => clearTimeout(timer);
  }, [listening, losses]);

  return (
    <TextInput
      ref={input}
      aria-label={t('door.scan.reader')}
      inputMode="none"
      showSoftInputOnFocus={false}
      caretHidden
      autoCapitalize="none"
      autoComplete="off"
      autoCorrect={false}
      maxLength={MAX_CODE_LENGTH}
      blurOnSubmit={false}
      onKeyPress={({nativeEvent}) => (lastKey.current = nativeEvent.key)}
      onSubmitEditing={({nativeEvent}) => {
        onCode(nativeEvent.text);
        setScans(count => count + 1);
      }}
      onBlur={() => {
        // Whoever moves on by the Tab key is not pulled back.
        if (lastKey.current !== 'Tab') setLosses(count => count + 1);
        lastKey.current = '';
        input.current?.clear();
      }}
      style={styles.unseen}
    />
  );
};

const styles = StyleSheet.create({
  unseen: {position: 'absolute', width: 1, height: 1, padding: 0, opacity: 0},
});
