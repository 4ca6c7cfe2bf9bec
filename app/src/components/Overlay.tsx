import X from 'lucide-react-native/icons/x';
import {use, type ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {
  KeyboardAvoidingView,
  Pressable,
  ScrollView,
  StyleSheet,
  View,
} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {InViewContext} from '../api/keptLive';
import {themedStyles} from '../constants/palette';
import {GUTTER, radius, shadow} from '../constants/theme';
import {useDevice} from '../device/useDevice';
import {IconButton} from './IconButton';
import {Inline} from './Inline';
import {Text} from './Text';
import {Toasts} from './Toasts';

export type OverlayProps = {
  title: string;
  subtitle?: string;
  /** Left out, it cannot be closed. */
  onClose?: () => void;
  /** Buttons that stay in view. */
  footer?: ReactNode;
  /** False for a list, which then gets a fixed height and no gutter. */
  scroll?: boolean;
  children?: ReactNode;
};

type Props = OverlayProps & {placement: 'centre' | 'bottom'};

/** What dialogs and sheets share. It is open for as long as it is rendered. */
export const Overlay = ({
  placement,
  title,
  subtitle,
  onClose,
  footer,
  scroll = true,
  children,
}: Props) => {
  const {t} = useTranslation();
  const styles = useStyles();
  const {Layer} = useDevice();
  const insets = useSafeAreaInsets();
  // A browser's Back button can leave its tab, where it then waits.
  if (!use(InViewContext)) return null;
  const atBottom = placement === 'bottom';

  return (
    <Layer label={title} onClose={onClose}>
      <KeyboardAvoidingView
        behavior="padding"
        style={[
          styles.backdrop,
          atBottom && styles.low,
          {paddingTop: insets.top + GUTTER},
        ]}>
        <Pressable
          accessible={false}
          tabIndex={-1}
          style={StyleSheet.absoluteFill}
          onPress={() => onClose?.()}
        />
        <View
          style={[
            styles.surface,
            atBottom
              ? [styles.sheet, {paddingBottom: insets.bottom}]
              : styles.dialog,
            !scroll && styles.tall,
          ]}>
          {atBottom && <View style={styles.handle} />}
          <Inline style={styles.header}>
            <View style={styles.fill}>
              <Text
                role="heading"
                aria-level={2}
                variant="heading"
                numberOfLines={3}>
                {title}
              </Text>
              {subtitle ? (
                <Text variant="small" tone="secondary" style={styles.subtitle}>
                  {subtitle}
                </Text>
              ) : null}
            </View>
            {onClose && (
              <IconButton
                icon={X}
                variant="quiet"
                label={t('common.close')}
                onPress={onClose}
              />
            )}
          </Inline>
          {scroll ? (
            <ScrollView
              tabIndex={0}
              keyboardShouldPersistTaps="handled"
              contentContainerStyle={styles.content}>
              {children}
            </ScrollView>
          ) : (
            <View style={styles.fill}>{children}</View>
          )}
          {footer ? <View style={styles.footer}>{footer}</View> : null}
        </View>
      </KeyboardAvoidingView>
      <Toasts />
    </Layer>
  );
};

const useStyles = themedStyles(palette => ({
  backdrop: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    backgroundColor: palette.backdrop,
  },
  low: {justifyContent: 'flex-end'},
  surface: {
    flexShrink: 1,
    borderWidth: 1,
    borderColor: palette.line,
    backgroundColor: palette.sheet,
    boxShadow: shadow.raised,
  },
  dialog: {
    width: '90%',
    maxWidth: 480,
    marginBottom: GUTTER,
    borderRadius: radius.card,
  },
  sheet: {
    width: '100%',
    borderBottomWidth: 0,
    borderTopLeftRadius: radius.sheet,
    borderTopRightRadius: radius.sheet,
  },
  tall: {height: 640},
  handle: {
    alignSelf: 'center',
    width: 48,
    height: 4,
    marginTop: 8,
    marginBottom: -4,
    borderRadius: radius.round,
    backgroundColor: palette.outline,
  },
  header: {
    minHeight: palette.target + 16,
    paddingLeft: GUTTER,
    paddingRight: 8,
    paddingTop: 12,
    paddingBottom: 4,
  },
  subtitle: {marginBottom: 8},
  fill: {flex: 1},
  content: {gap: 16, padding: GUTTER, paddingTop: 4},
  footer: {
    gap: 12,
    paddingHorizontal: GUTTER,
    paddingTop: 4,
    paddingBottom: GUTTER,
  },
}));
