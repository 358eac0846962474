import {Image} from 'expo-image';
import {StyleSheet} from 'react-native';
import {usePhotoUri} from 'src/hooks/photos/usePhotoUri';

type Props = {photoKey: string};

/** Lies over the initials, which show while it loads and if it fails. One download serves every row. */
export function AvatarPhoto({photoKey}: Props) {
  const {uri, onDrawError} = usePhotoUri(
    {key: photoKey, width: 1, height: 1},
    'thumbnail',
  );
  if (!uri) return null;
  return (
    <Image
      source={uri}
      accessibilityLabel=""
      cachePolicy="memory"
      draggable={false}
      onError={onDrawError}
      style={StyleSheet.absoluteFill}
    />
  );
}
