import {LinearGradient} from 'expo-linear-gradient';
import type {PropsWithChildren} from 'react';
import {StyleSheet} from 'react-native';
import {Screen} from 'src/components/layout/Screen';
import {gradients} from 'src/theme';

export function Backdrop({children}: PropsWithChildren) {
  return (
    <LinearGradient colors={gradients.chat} style={styles.fill}>
      <Screen background="transparent">{children}</Screen>
    </LinearGradient>
  );
}

const styles = StyleSheet.create({fill: {flex: 1}});
