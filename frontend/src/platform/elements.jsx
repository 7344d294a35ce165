export { MaterialDesignIcons as Glyph } from '@react-native-vector-icons/material-design-icons';
export { KeyboardAvoidingView, Pressable, Text, View } from 'react-native';
