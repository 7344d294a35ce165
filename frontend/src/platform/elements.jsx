import { ScrollView } from 'react-native';

export { MaterialDesignIcons as Glyph } from '@react-native-vector-icons/material-design-icons';
export {
  ActivityIndicator,
  KeyboardAvoidingView,
  Pressable,
  RefreshControl,
  StyleSheet,
  Text,
  View,
} from 'react-native';

/** A screen's scrolling part. */
export const PageScroll = (props) => <ScrollView keyboardShouldPersistTaps="handled" {...props} />;
