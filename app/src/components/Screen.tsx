import type {ReactNode} from 'react';
import {KeyboardAvoidingView, ScrollView, View} from 'react-native';
import {themedStyles} from '../constants/palette';
import {contentWidth, GUTTER} from '../constants/theme';
import {useBottomInset} from '../navigation/useBottomInset';
import {useIsTopLevel} from '../navigation/useIsTopLevel';
import {useLayout} from '../utils/useLayout';
import {BandHeader} from './BandHeader';
import {Button} from './Button';
import {Footer} from './Footer';
import {HeaderButton, type ScreenAction} from './HeaderButton';
import {InnerHeader} from './InnerHeader';
import {OfflineStrip} from './OfflineStrip';

export type ScreenProps = {
  title: string;
  subtitle?: string;
  /** The orange band in place of the back button. A top-level screen has it anyway. */
  band?: boolean;
  /** Buttons at the header's right. */
  actions?: ReactNode;
  /** What the screen is for: under the thumb on a phone, and in the header elsewhere. */
  mainAction?: ScreenAction | false;
  /** Stays under the header: a search, segments or a night picker. */
  toolbar?: ReactNode;
  /** Stays above the keyboard and the home bar: a form's buttons. */
  footer?: ReactNode;
  /** False when the child scrolls by itself. It then gets no gutter either. */
  scroll?: boolean;
  width?: keyof typeof contentWidth;
  children: ReactNode;
};

export const Screen = ({
  band,
  actions,
  mainAction,
  toolbar,
  footer,
  scroll = true,
  width = 'narrow',
  children,
  ...header
}: ScreenProps) => {
  const styles = useStyles();
  const paddingBottom = useBottomInset();
  const {split} = useLayout();
  const hasBand = useIsTopLevel() || band;
  const Header = hasBand ? BandHeader : InnerHeader;
  const column = [styles.column, {maxWidth: contentWidth[width]}];
  const buttons = mainAction && !split ? <Button {...mainAction} /> : footer;

  return (
    <View style={[styles.page, {paddingBottom}]}>
      <KeyboardAvoidingView behavior="padding" style={styles.fill}>
        <Header
          {...header}
          actions={
            <>
              {actions}
              {mainAction && split && (
                <HeaderButton
                  {...mainAction}
                  variant={hasBand ? 'outlined' : 'main'}
                  alwaysLabelled
                />
              )}
            </>
          }
        />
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
        {buttons ? <Footer>{buttons}</Footer> : null}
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
}));
