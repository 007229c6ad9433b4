declare module 'react-native-switch-selector' {
  import type { Component } from 'react';
  import type { TextStyle, TouchableOpacityProps, ViewStyle } from 'react-native';

  /** Those of its props that the app uses. The package ships no types. */
  interface SwitchSelectorProps<Value> {
    options: { value: Value; label: string; accessibilityLabel?: string }[];
    initial: number;
    onPress: (value: Value) => void;
    height?: number;
    borderRadius?: number;
    buttonMargin?: number;
    backgroundColor?: string;
    buttonColor?: string;
    textColor?: string;
    selectedColor?: string;
    textStyle?: TextStyle;
    selectedTextStyle?: TextStyle;
    textContainerStyle?: ViewStyle;
    selectedTextContainerStyle?: ViewStyle;
    touchableProps?: TouchableOpacityProps;
  }

  export default class SwitchSelector<Value> extends Component<SwitchSelectorProps<Value>> {}
}
