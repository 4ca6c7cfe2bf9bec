import type {ReactNode} from 'react';
import {KeyboardAvoidingView, ScrollView, View} from 'react-native';
import {themedStyles} from '../constants/palette';
import {contentWidth, GUTTER} from '../constants/theme';
import {useBottomInset} from '../navigation/useBottomInset';
import {BandHeader} from './BandHeader';
import {InnerHeader} from './InnerHeader';
import {OfflineStrip} from './OfflineStrip';

export type ScreenProps = {
  title: string;
  subtitle?: string;
  /** The orange band of a top-level screen, in place of the back button. */
  band?: boolean;
  /** Icon buttons at the header's right. */
  actions?: ReactNode;
  /** Stays under the header: a search, segments or a night picker. */
  toolbar?: ReactNode;
  /** Stays above the keyboard and the home bar: the main action. */
  footer?: ReactNode;
  /** False when the child scrolls by itself. It then gets no gutter either. */
  scroll?: boolean;
  width?: keyof typeof contentWidth;
  children: ReactNode;
};

export const Screen = ({
  band,
  toolbar,
  footer,
  scroll = true,
  width = band ? 'wide' : 'narrow',
  children,
  ...header
}: ScreenProps) => {
  const styles = useStyles();
  const paddingBottom = useBottomInset();
  const column = [styles.column, {maxWidth: contentWidth[width]}];

  return (
    <View style={[styles.page, {paddingBottom}]}>
      <KeyboardAvoidingView behavior="padding" style={styles.fill}>
        {band ? (
          <BandHeader {...header} columnStyle={column} />
        ) : (
          <InnerHeader {...header} />
        )}
        <OfflineStrip />
        {toolbar ? (
          <View style={[column, styles.toolbar]}>{toolbar}</View>
        ) : null}
        {scroll ? (
          <ScrollView
            tabIndex={0}
            keyboardShouldPersistTaps="handled"
            contentContainerStyle={[column, styles.content]}>
            {children}
          </ScrollView>
        ) : (
          <View style={[column, styles.fill]}>{children}</View>
        )}
        {footer ? (
          <View style={styles.footerEdge}>
            <View style={[styles.column, styles.footer]}>{footer}</View>
          </View>
        ) : null}
      </KeyboardAvoidingView>
    </View>
  );
};

const useStyles = themedStyles(palette => ({
  page: {flex: 1, backgroundColor: palette.page},
  fill: {flex: 1},
  column: {width: '100%', alignSelf: 'center'},
  toolbar: {
    gap: 12,
    paddingHorizontal: GUTTER,
    paddingTop: 16,
    paddingBottom: 4,
    zIndex: 1,
  },
  content: {flexGrow: 1, gap: 20, padding: GUTTER},
  footerEdge: {borderTopWidth: 1, borderTopColor: palette.line},
  footer: {
    maxWidth: contentWidth.narrow,
    gap: 12,
    paddingHorizontal: GUTTER,
    paddingVertical: 12,
  },
}));
