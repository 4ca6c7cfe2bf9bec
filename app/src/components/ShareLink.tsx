import Copy from 'lucide-react-native/icons/copy';
import QrCode from 'lucide-react-native/icons/qr-code';
import Share from 'lucide-react-native/icons/share-2';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {themedStyles} from '../constants/palette';
import {radius} from '../constants/theme';
import {Button} from './Button';
import {Dialog} from './Dialog';
import {Inline} from './Inline';
import {QrPicture} from './QrPicture';
import {Stack} from './Stack';
import {Text} from './Text';
import {useLinkActions} from './useLinkActions';

type Props = {title: string; url: string};

/** A link to share, copy or show as a QR code. */
export const ShareLink = ({title, url}: Props) => {
  const {t} = useTranslation();
  const styles = useStyles();
  const {share, copy} = useLinkActions({title, url});
  const [showsCode, setShowsCode] = useState(false);

  return (
    <Stack gap={12}>
      <View style={styles.address}>
        <Text variant="small" selectable numberOfLines={1}>
          {url}
        </Text>
      </View>
      {share && (
        <Button icon={Share} label={t('common.link.share')} onPress={share} />
      )}
      <Inline>
        <Button
          icon={Copy}
          variant={share ? 'outlined' : 'main'}
          size="small"
          label={t('common.link.copy')}
          onPress={copy}
          style={styles.half}
        />
        <Button
          icon={QrCode}
          variant="outlined"
          size="small"
          label={t('common.link.showCode')}
          onPress={() => setShowsCode(true)}
          style={styles.half}
        />
      </Inline>
      {showsCode && (
        <Dialog
          title={title}
          subtitle={t('common.link.scanHint')}
          onClose={() => setShowsCode(false)}>
          <QrPicture value={url} label={t('common.link.code')} size={224} />
        </Dialog>
      )}
    </Stack>
  );
};

const useStyles = themedStyles(palette => ({
  address: {
    padding: 12,
    borderRadius: radius.tile,
    backgroundColor: palette.fill,
  },
  half: {flex: 1},
}));
