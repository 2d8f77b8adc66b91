import X from 'lucide-react-native/icons/x';
import { useEffect, useState, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Animated, Easing, Platform, ScrollView, View } from 'react-native';
import { InTabContext } from '../../hooks/useBottomSpace';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { makeStyles, radii, sizes } from '../../themes/theme';
import { IconButton } from '../buttons/IconButton';
import { Text } from '../texts/Text';
import { Backdrop } from './Backdrop';
import { OverlayHost } from './OverlayHost';
import { confirmDiscard } from './overlays';

interface Props {
  title: string;
  onClose(): void;
  /** Asks before closing. */
  dirty?: boolean;
  footer?: ReactNode;
  /** Turn off for a `PagedList`. The sheet then takes the full height. */
  scroll?: boolean;
  children: ReactNode;
}

const SLIDE = 320;

/** Slides up, and is open for as long as it is rendered. */
export function BottomSheet({
  title,
  onClose,
  dirty,
  footer,
  scroll = true,
  children,
}: Props): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const paddingBottom = useSafeAreaInsets().bottom + sizes.gutter;
  const [translateY] = useState(() => new Animated.Value(SLIDE));

  useEffect(() => {
    Animated.timing(translateY, {
      toValue: 0,
      duration: 200,
      easing: Easing.out(Easing.cubic),
      useNativeDriver: Platform.OS !== 'web',
    }).start();
  }, [translateY]);

  async function close(): Promise<void> {
    if (!dirty || (await confirmDiscard())) onClose();
  }

  return (
    <Backdrop label={title} place="flex-end" onClose={close}>
      <Animated.View
        style={[
          styles.sheet,
          !scroll && styles.grow,
          { transform: [{ translateY }] },
        ]}
      >
        <View style={styles.header}>
          <Text role="heading" variant="heading" style={styles.grow}>
            {title}
          </Text>
          <IconButton icon={X} label={t('common.close')} onPress={close} />
        </View>
        <InTabContext value={false}>
          {scroll ? (
            <ScrollView
              tabIndex={0}
              keyboardShouldPersistTaps="handled"
              contentContainerStyle={[
                styles.content,
                !footer && { paddingBottom },
              ]}
            >
              {children}
            </ScrollView>
          ) : (
            children
          )}
        </InTabContext>
        {footer ? (
          <View style={[styles.content, styles.footer, { paddingBottom }]}>
            {footer}
          </View>
        ) : null}
      </Animated.View>
      <OverlayHost />
    </Backdrop>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  sheet: {
    flexShrink: 1,
    borderTopLeftRadius: radii.sheet,
    borderTopRightRadius: radii.sheet,
    backgroundColor: colors.sheet,
  },
  grow: { flex: 1 },
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    padding: 8,
    paddingLeft: sizes.gutter,
  },
  content: { gap: sizes.gap, paddingHorizontal: sizes.gutter },
  footer: { paddingTop: 16 },
}));
