import { useNavigation } from '@react-navigation/native';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useInTab } from '../../hooks/useBottomSpace';
import { sizes } from '../../themes/theme';
import { IconButton } from '../buttons/IconButton';
import { Text } from '../texts/Text';

interface Props {
  title?: string;
  actions?: ReactNode;
}

/** A tab has a large title on the left, and an inner page a chevron and a centred one. */
export function Header({ title, actions }: Props): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const inTab = useInTab();
  return (
    <View style={styles.header}>
      {!inTab && (
        <View style={styles.side}>
          {navigation.canGoBack() && (
            <IconButton
              icon={ChevronLeft}
              label={t('common.back')}
              onPress={navigation.goBack}
            />
          )}
        </View>
      )}
      {title && (
        <Text
          role="heading"
          variant={inTab ? 'display' : 'title'}
          numberOfLines={2}
          style={inTab ? styles.tabTitle : styles.title}
        >
          {title}
        </Text>
      )}
      <View style={[styles.side, actions ? styles.actions : styles.spacer]}>
        {actions}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    minHeight: sizes.header,
    paddingHorizontal: 8,
    flexDirection: 'row',
    alignItems: 'center',
  },
  side: { flexGrow: 1, minWidth: sizes.target, flexDirection: 'row' },
  actions: { justifyContent: 'flex-end' },
  spacer: { flexBasis: sizes.target },
  title: { flexShrink: 1, textAlign: 'center' },
  tabTitle: { flexShrink: 1, marginLeft: sizes.gutter - 8 },
});
