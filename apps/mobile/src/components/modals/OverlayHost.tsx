import {
  useEffect,
  useId,
  useSyncExternalStore,
  type ReactElement,
} from 'react';
import { AccessibilityInfo, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { makeStyles, radii, sizes } from '../../themes/theme';
import { Banner } from '../states/Banner';
import { OverModal } from './Layer';
import { overlayStore } from './overlays';
import { QuestionDialog } from './QuestionDialog';

/** Draws the question and the toast. A sheet has its own, since nothing of the app shows above a modal. */
export function OverlayHost(): ReactElement | null {
  const styles = useStyles();
  const id = useId();
  const { top } = useSafeAreaInsets();
  const { question, toast, hosts } = useSyncExternalStore(
    overlayStore.subscribe,
    overlayStore.read,
  );
  const onTop = hosts.at(-1) === id;

  useEffect(() => {
    const { read, change } = overlayStore;
    change({ hosts: [...read().hosts, id] });
    return () => change({ hosts: read().hosts.filter(host => host !== id) });
  }, [id]);

  useEffect(() => {
    if (toast && onTop)
      AccessibilityInfo.announceForAccessibility(toast.message);
  }, [toast, onTop]);

  if (!onTop) return null;
  return (
    // A question can outlive the sheet that asked it, and comes here while that is still closing.
    <OverModal value>
      {question && <QuestionDialog key={question.id} question={question} />}
      {toast && (
        <View style={[styles.toast, { top: top + sizes.header + sizes.gap }]}>
          <Banner {...toast} />
        </View>
      )}
    </OverModal>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  toast: {
    position: 'absolute',
    left: sizes.gutter,
    right: sizes.gutter,
    pointerEvents: 'none',
    borderRadius: radii.card + 1,
    borderWidth: 1,
    borderColor: colors.divider,
  },
}));
