export { ActionSheetProvider as MenuProvider } from '@expo/react-native-action-sheet';
