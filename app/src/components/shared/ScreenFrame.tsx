import { useIsFocused, useNavigation } from '@react-navigation/native';
import { useEffect, type ReactElement, type ReactNode } from 'react';
import {
  KeyboardAvoidingView,
  Platform,
  View,
  type ViewStyle,
} from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { COLUMN, SHADOWS, SPACE } from '../../constants/theme';
import { useLargeText } from '../../hooks/useLargeText';
import { themedStyles, useScheme } from '../../hooks/usePalette';
import { useTranslation } from '../../i18n';
import { AppText } from '../common/AppText';
import { DiscButton } from '../common/DiscButton';
import { ToastRoom } from './ToastHost';

interface ScreenFrameProps {
  title: string;
  /** `root` has no way back. `accent` runs into an indigo hero below it. */
  variant?: 'plain' | 'root' | 'accent';
  /** While something that cannot be called off is under way. */
  backDisabled?: boolean;
  actions?: ReactNode;
  /** Stays at the bottom, above the keyboard. */
  footer?: ReactNode;
  children: ReactNode;
}

// Keeps a browser's keyboard focus out of a covered screen.
const COVERED = Platform.select({ web: { visibility: 'hidden' } as ViewStyle });

/** Apart from the header, so that covering a screen redraws nothing in it. */
function Page({ children }: { children: ReactNode }): ReactElement {
  const style = [useStyles().page, !useIsFocused() && COVERED];
  return (
    <KeyboardAvoidingView behavior="padding" style={style}>
      {children}
    </KeyboardAvoidingView>
  );
}

/** The page, its header, and the top and side insets. The bottom inset is the content's. */
export function ScreenFrame({
  title,
  variant = 'plain',
  backDisabled,
  actions,
  footer,
  children,
}: ScreenFrameProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const navigation = useNavigation();
  const { top, bottom, left, right } = useSafeAreaInsets();
  const sides = { paddingLeft: left, paddingRight: right };
  const isRoot = variant === 'root';
  const onAccent = variant === 'accent';
  const statusBarStyle = useScheme() === 'dark' || onAccent ? 'light' : 'dark';
  // React Native's StatusBar calls a setter that iOS 27 ignores.
  useEffect(() => {
    if (Platform.OS !== 'web') {
      navigation.setOptions({ statusBarStyle });
    }
  }, [navigation, statusBarStyle]);
  // The header never scrolls away, so it grows less than the page.
  const largeText = useLargeText();
  const usualVariant = isRoot ? 'card' : 'heading';

  return (
    <Page>
      <View
        role="banner"
        style={[
          onAccent ? styles.accentHeader : styles.header,
          sides,
          { paddingTop: top },
        ]}
      >
        <View style={styles.bar}>
          {!isRoot && (
            <DiscButton
              icon="chevron-back"
              variant={onAccent ? 'onAccent' : 'disc'}
              label={t('common.back')}
              disabled={backDisabled}
              onPress={() => navigation.goBack()}
            />
          )}
          <AppText
            role="heading"
            variant={largeText ? 'label' : usualVariant}
            color={onAccent ? 'onBanner' : 'accent'}
            centered={!isRoot}
            numberOfLines={2}
            adjustsFontSizeToFit
            minimumFontScale={0.75}
            maxFontSizeMultiplier={1.8}
            style={styles.title}
          >
            {title}
          </AppText>
          <View style={styles.actions}>{actions}</View>
        </View>
        <ToastRoom />
      </View>
      <View role="main" style={[styles.content, sides]}>
        {children}
      </View>
      {footer && (
        <View
          role="contentinfo"
          style={[styles.footer, sides, { paddingBottom: bottom }]}
        >
          <View style={styles.footerContent}>{footer}</View>
        </View>
      )}
    </Page>
  );
}

const useStyles = themedStyles(palette => ({
  page: { flex: 1, backgroundColor: palette.page },
  header: {
    zIndex: 1,
    backgroundColor: palette.card,
    boxShadow: SHADOWS.header,
  },
  accentHeader: { backgroundColor: palette.banner },
  bar: {
    ...COLUMN,
    minHeight: 56,
    paddingHorizontal: 14,
    flexDirection: 'row',
    alignItems: 'center',
  },
  title: { flex: 1, marginHorizontal: 6 },
  actions: { minWidth: SPACE.target, flexDirection: 'row' },
  content: { flex: 1 },
  footer: {
    borderTopWidth: 1,
    borderTopColor: palette.hairline,
    backgroundColor: palette.card,
  },
  footerContent: {
    ...COLUMN,
    paddingHorizontal: SPACE.gutter,
    paddingVertical: 10,
    gap: 10,
  },
}));
