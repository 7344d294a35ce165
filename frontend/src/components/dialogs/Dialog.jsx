import { useRef } from 'react';
import { KeyboardAvoidingView, Modal, ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useText } from '../../contexts/LanguageContext';
import { useStyles } from '../../contexts/ThemeContext';
import { submitOnEnter } from '../../platform/inputs/enterKey';
import { useDialogFocus } from '../../platform/inputs/focus';
import { useFieldInView } from '../../platform/inputs/useFieldInView';
import { ANY_WAY_UP, TARGET, useIsTextLarge, useIsWide } from '../../styles/layout';
import { ControlHeight } from '../controls/density';
import { IconButton } from '../controls/IconButton';
import { ignoreSecondTap } from '../controls/ignoreSecondTap';
import { Row } from '../screen/Layout';
import { Text } from '../Text';

/**
 * A sheet from the bottom on a phone, and a centred box when wide. Escape, Back and a tap outside close it.
 * In a browser, Enter in one of its fields calls `onSubmit`.
 */
export function Dialog({ visible, ...props }) {
  if (!visible) return null;
  return (
    <ControlHeight value={TARGET}>
      <OpenDialog {...props} />
    </ControlHeight>
  );
}

function OpenDialog({ title, onClose, onSubmit, footer, children }) {
  const styles = useStyles(makeStyles);
  const { t } = useText();
  const isWide = useIsWide();
  const safeArea = useSafeAreaInsets();
  const scroller = useRef(null);
  const panel = useRef(null);
  // With large text, pinned buttons would leave no room for what they are about.
  const isFooterPinned = !useIsTextLarge();
  useFieldInView(scroller);
  useDialogFocus(panel);

  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      supportedOrientations={ANY_WAY_UP}
      aria-label={title}
      onRequestClose={onClose}
    >
      <KeyboardAvoidingView behavior="padding" style={[styles.scrim, isWide && styles.centred]}>
        <View
          style={StyleSheet.absoluteFill}
          onStartShouldSetResponder={() => true}
          onResponderRelease={ignoreSecondTap(onClose)}
        />
        <View
          ref={panel}
          onAccessibilityEscape={onClose}
          {...submitOnEnter(onSubmit)}
          style={[
            styles.panel,
            isWide ? styles.box : { marginTop: safeArea.top + 24, paddingBottom: safeArea.bottom + 12 },
          ]}
        >
          <Row justify="space-between" style={styles.heading}>
            <Text variant="header" heading={2} maxFontSizeMultiplier={1.5}>
              {title}
            </Text>
            <IconButton icon="close" label={t('ui.close')} onPress={onClose} />
          </Row>
          <ScrollView
            ref={scroller}
            keyboardShouldPersistTaps="handled"
            contentContainerStyle={styles.content}
          >
            {children}
            {footer && !isFooterPinned && <View style={styles.footer}>{footer}</View>}
          </ScrollView>
          {footer && isFooterPinned && <View style={[styles.footer, styles.pinned]}>{footer}</View>}
        </View>
      </KeyboardAvoidingView>
    </Modal>
  );
}

const makeStyles = ({ colors }) => ({
  scrim: { flex: 1, alignItems: 'center', justifyContent: 'flex-end', backgroundColor: colors.scrim },
  centred: { justifyContent: 'center' },
  panel: {
    width: '100%',
    maxWidth: 520,
    flexShrink: 1,
    borderTopLeftRadius: 20,
    borderTopRightRadius: 20,
    backgroundColor: colors.card,
  },
  box: { marginVertical: 40, paddingBottom: 16, borderBottomLeftRadius: 20, borderBottomRightRadius: 20 },
  heading: { paddingTop: 10, paddingLeft: 20, paddingRight: 10 },
  content: { gap: 12, paddingHorizontal: 20, paddingVertical: 4 },
  footer: { gap: 8, paddingVertical: 4 },
  pinned: { paddingHorizontal: 20, paddingTop: 16 },
});
