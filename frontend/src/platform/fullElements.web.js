// Each of these compiles its styles when it is imported. Through this file, that waits until one is used.
export {
  ActivityIndicator,
  Pressable as FullPressable,
  StyleSheet,
  Text as FullText,
  View as FullView,
} from 'react-native';
