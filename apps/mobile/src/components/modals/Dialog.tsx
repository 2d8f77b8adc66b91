import type { ReactElement, ReactNode } from 'react';
import { ScrollView } from 'react-native';
import { makeStyles, radii, sizes } from '../../themes/theme';
import { Text } from '../texts/Text';
import { Backdrop } from './Backdrop';

interface Props {
  title: string;
  message?: string;
  onClose(): void;
  children: ReactNode;
}

/** Open for as long as it is rendered. */
export function Dialog({
  title,
  message,
  onClose,
  children,
}: Props): ReactElement {
  const styles = useStyles();
  return (
    <Backdrop label={title} place="center" onClose={onClose}>
      <ScrollView
        keyboardShouldPersistTaps="handled"
        style={styles.dialog}
        contentContainerStyle={styles.content}
      >
        <Text role="heading" variant="heading">
          {title}
        </Text>
        {message ? <Text color="muted">{message}</Text> : null}
        {children}
      </ScrollView>
    </Backdrop>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  dialog: {
    flexGrow: 0,
    marginHorizontal: sizes.gutter,
    marginBottom: sizes.gutter,
    borderRadius: radii.dialog,
    borderWidth: 1,
    borderColor: colors.cardEdge,
    backgroundColor: colors.sheet,
  },
  content: { gap: sizes.gap, padding: sizes.gutter },
}));
