import type { JSX, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, Pressable, StyleSheet, View } from 'react-native';
import { Layer } from '../../components/modals/Layer';
import { useTheme } from '../../themes/theme';

interface Props {
  onSave(): void;
  onClose(): void;
  children: ReactNode;
}

/** iOS has picker wheels, but no dialog to hold them. */
export function PickerSheet({ onSave, onClose, children }: Props): JSX.Element {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const save = (): void => {
    onClose();
    onSave();
  };
  return (
    <Layer onClose={onClose}>
      <Pressable accessible={false} onPress={onClose} style={styles.above} />
      <View style={[styles.sheet, { backgroundColor: colors.sheet }]}>
        <View style={styles.actions}>
          <Button title={t('common.cancel')} onPress={onClose} />
          <Button title={t('common.save')} onPress={save} />
        </View>
        {children}
      </View>
    </Layer>
  );
}

const styles = StyleSheet.create({
  above: { flex: 1 },
  sheet: { padding: 12, paddingBottom: 34 },
  actions: { flexDirection: 'row', justifyContent: 'space-between' },
});
