/** The layer that holds the sheet over the screens. */
import { memo, useEffect, useEffectEvent, type ReactNode } from 'react';
import { Platform, StyleSheet } from 'react-native';
import Modal from 'react-native-modal';

import { SheetPanel, SLIDE_MS, type SheetPanelProps } from './SheetPanel';

/** Left undefined, the library's own default would swallow the press. */
const leftToScreens = null as never;

interface Props extends SheetPanelProps {
  onGone: () => void;
}

export const SheetModal = memo(function SheetModal({
  onGone,
  ...panel
}: Props): ReactNode {
  const { stage, onClose } = panel;

  // The library never reports the going of a sheet that was closed before it was drawn.
  const onMount = useEffectEvent(() => {
    if (stage === 'closing') {
      onGone();
    }
  });
  useEffect(() => onMount(), []);

  return (
    <Modal
      isVisible={stage !== 'closing'}
      // A native modal could not stand by unseen, and iOS shows no other while one is up.
      coverScreen={false}
      hasBackdrop={false}
      animationIn="fadeIn"
      animationOut="fadeOut"
      // The panel fades in by itself, since it may have come long before it opens.
      animationInTiming={1}
      animationOutTiming={SLIDE_MS}
      useNativeDriver={Platform.OS !== 'web'}
      onBackButtonPress={stage === 'open' ? onClose : leftToScreens}
      onModalHide={onGone}
      style={styles.modal}
    >
      <SheetPanel {...panel} />
    </Modal>
  );
});

const styles = StyleSheet.create({ modal: { margin: 0 } });
