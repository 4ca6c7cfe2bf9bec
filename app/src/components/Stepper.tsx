import Minus from 'lucide-react-native/icons/minus';
import Plus from 'lucide-react-native/icons/plus';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {IconButton} from './IconButton';
import {Inline} from './Inline';
import {Text} from './Text';

type Props = {
  label: string;
  detail?: string;
  value: number;
  min?: number;
  max: number;
  onChange: (value: number) => void;
};

export const Stepper = ({
  label,
  detail,
  value,
  min = 0,
  max,
  onChange,
}: Props) => {
  const {t} = useTranslation();
  return (
    <Inline role="group" aria-label={label} gap={8}>
      <View style={styles.words}>
        <Text variant="strong">{label}</Text>
        {detail ? (
          <Text variant="small" tone="secondary" figures>
            {detail}
          </Text>
        ) : null}
      </View>
      <IconButton
        icon={Minus}
        label={t('common.decrease', {label})}
        disabled={value <= min}
        onPress={() => onChange(value - 1)}
      />
      <Text
        role="status"
        aria-live="polite"
        variant="title"
        figures
        centred
        style={styles.value}>
        {value}
      </Text>
      <IconButton
        icon={Plus}
        variant="main"
        label={t('common.increase', {label})}
        disabled={value >= max}
        onPress={() => onChange(value + 1)}
      />
    </Inline>
  );
};

const styles = StyleSheet.create({words: {flex: 1}, value: {minWidth: 44}});
