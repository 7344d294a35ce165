import { createContext, useContext, useLayoutEffect, useRef, useState } from 'react';
import { Modal, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Header } from '../screen/Header';
import { IconButton } from '../controls/IconButton';
import { useText } from '../../contexts/LanguageContext';
import { ThemeProvider, useTheme } from '../../contexts/ThemeContext';
import { useLateFocus } from '../../platform/inputs/focus';
import { GestureRoot } from '../../platform/layout/GestureRoot';
import { ANY_WAY_UP } from '../../styles/layout';

const FILL = { flex: 1 };

const TitleContext = createContext(null);

/** One modal for Darkrooms that take turns: iOS does not present a modal while it dismisses another. */
export function DarkroomModal({ onClose, children }) {
  const [title, setTitle] = useState();
  return (
    <Modal
      statusBarTranslucent
      navigationBarTranslucent
      supportedOrientations={ANY_WAY_UP}
      aria-label={title}
      onRequestClose={onClose}
    >
      <TitleContext value={setTitle}>{children}</TitleContext>
    </Modal>
  );
}

function DarkroomView({ title, subtitle, onClose, onKeyDown, children }) {
  const { t } = useText();
  const { bottom, left, right } = useSafeAreaInsets();
  const ground = { backgroundColor: useTheme().colors.hero };
  const setTitle = useContext(TitleContext);
  useLayoutEffect(() => setTitle(title), [setTitle, title]);
  const view = useRef(null);
  useLateFocus(view);

  return (
    <ThemeProvider scheme="dark">
      {/* On Android a modal lies outside the app's own root for gestures. */}
      <GestureRoot style={FILL}>
        <View ref={view} onKeyDown={onKeyDown} onAccessibilityEscape={onClose} style={[FILL, ground]}>
          <Header
            title={title}
            subtitle={subtitle}
            style={ground}
            left={<IconButton icon="close" label={t('ui.close')} color="onBrand" onPress={onClose} />}
          />
          <View style={[FILL, { paddingBottom: bottom, paddingLeft: left, paddingRight: right }]}>
            {children}
          </View>
        </View>
      </GestureRoot>
    </ThemeProvider>
  );
}

/** A full-screen view that is dark in either theme, for looking at and taking pictures. */
export function Darkroom(props) {
  const view = <DarkroomView {...props} />;
  return useContext(TitleContext) ? view : <DarkroomModal onClose={props.onClose}>{view}</DarkroomModal>;
}
