import {View} from 'react-native';
import {Photo} from 'src/components/photos/Photo';
import {usePhotoViewer} from 'src/hooks/photos/usePhotoViewer';

import {tileStyles} from './tileStyles';

type Props = {
  keys: string[];
  /** Numbered, it names each tile. */
  label: string;
  /** Shown over the full-screen photo. */
  title: string;
  subtitle?: string;
  size?: 'large' | 'small';
};

export function StoredPhotos({
  keys,
  label,
  title,
  subtitle,
  size = 'large',
}: Props) {
  const viewer = usePhotoViewer();
  // A task knows only the keys. The viewer takes each shape from the picture itself.
  const items = keys.map(key => ({
    photo: {key, width: 1, height: 1},
    title,
    subtitle,
  }));
  return (
    <View style={tileStyles.grid}>
      {items.map(({photo}, index) => (
        <Photo
          key={photo.key}
          photo={photo}
          label={`${label} ${index + 1}`}
          compact
          onPress={() => viewer.open(items, index)}
          style={tileStyles[size]}
        />
      ))}
    </View>
  );
}
