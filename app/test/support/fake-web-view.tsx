// The native view and module only: the library's own JavaScript stays real.
import { useImperativeHandle } from 'react';
import { View } from 'react-native';

export default function NativeWebView({ ref, ...props }) {
  useImperativeHandle(ref, () => ({}), []);
  return <View {...props} testID="web-view" />;
}

export const nativeCommands = { injectJavaScript: jest.fn() };

export const nativeModule = { shouldStartLoadWithLockIdentifier: jest.fn() };
