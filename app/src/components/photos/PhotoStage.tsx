import type {PhotoSize} from '@staffroom/protocol';
import {type ReactNode, useState} from 'react';
import {StyleSheet, View, type ViewStyle} from 'react-native';
import {fitContainer} from 'react-native-zoom-toolkit';
import {colors} from 'src/theme';

type Props = {
  /** `fit` gives the style at which a photo is as large as it can be, and whole. */
  children: (fit: (photo: PhotoSize) => ViewStyle) => ReactNode;
};

/** Takes the room that is left on a dark screen. */
export function PhotoStage({children}: Props) {
  const [room, setRoom] = useState<PhotoSize>();
  return (
    <View
      style={styles.stage}
      onLayout={({nativeEvent}) => setRoom(nativeEvent.layout)}>
      {room &&
        children(({width, height}) => ({
          ...fitContainer(width / height, room),
          ...styles.photo,
        }))}
    </View>
  );
}

const styles = StyleSheet.create({
  stage: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    overflow: 'hidden',
  },
  photo: {borderRadius: 0, backgroundColor: colors.black},
});
