import { useIsFocused } from '@react-navigation/native';
import type { ReactElement, ReactNode } from 'react';
import {
  KeyboardAvoidingView,
  ScrollView,
  View,
  useWindowDimensions,
} from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useBottomSpace } from '../../hooks/useBottomSpace';
import { usePullToRefresh } from '../../hooks/usePullToRefresh';
import { makeStyles, sizes } from '../../themes/theme';
import { Header } from '../headers/Header';

interface Props {
  title?: string;
  /** Icon buttons on the right of the header. */
  actions?: ReactNode;
  /** Stays under the content, and above the keyboard. */
  footer?: ReactNode;
  /** Turn off when the content scrolls by itself, as a `PagedList` does. It then has no gutters. */
  scroll?: boolean;
  /** Pull to refresh. */
  refreshable?: boolean;
  /** A small phone has no room for a wider one. */
  gutter?: number;
  children: ReactNode;
}

export function Page({
  title,
  actions,
  footer,
  scroll = true,
  refreshable,
  gutter: wanted = sizes.gutter,
  children,
}: Props): ReactElement {
  const styles = useStyles();
  const { top } = useSafeAreaInsets();
  const bottom = useBottomSpace();
  const refreshControl = usePullToRefresh();
  const { width } = useWindowDimensions();
  const gutter =
    width < sizes.smallPhone ? Math.min(wanted, sizes.gutter) : wanted;
  const focused = useIsFocused();
  return (
    // Android draws edge to edge, so it needs the padding too.
    <KeyboardAvoidingView
      behavior="padding"
      enabled={focused}
      style={[styles.page, { paddingTop: top }]}
    >
      <Header title={title} actions={actions} />
      {scroll ? (
        <ScrollView
          tabIndex={0}
          keyboardShouldPersistTaps="handled"
          refreshControl={refreshable ? refreshControl : undefined}
          contentContainerStyle={[
            styles.content,
            {
              paddingHorizontal: gutter,
              paddingBottom: footer ? sizes.gap : bottom,
            },
          ]}
        >
          {children}
        </ScrollView>
      ) : (
        <View style={styles.page}>{children}</View>
      )}
      {footer ? (
        <View
          style={[
            styles.footer,
            { paddingHorizontal: gutter, paddingBottom: bottom },
          ]}
        >
          {footer}
        </View>
      ) : null}
    </KeyboardAvoidingView>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  page: { flex: 1, backgroundColor: colors.page },
  content: { flexGrow: 1, gap: 16, paddingTop: 8 },
  footer: { gap: 8, paddingTop: sizes.gap },
}));
