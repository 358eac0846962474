import {StyleSheet, View} from 'react-native';
import {Touchable} from 'src/components/buttons/Touchable';
import {Spinner} from 'src/components/feedback/Spinner';
import {Field, type FieldProps} from 'src/components/inputs/Field';
import {Icon} from 'src/components/text/Icon';
import {Text} from 'src/components/text/Text';
import type {FormPhotos} from 'src/hooks/photos/useFormPhotos';
import {identityOf} from 'src/hooks/photos/usePhotoUri';
import {usePhotoViewer} from 'src/hooks/photos/usePhotoViewer';
import {borders, colors, radii, sizes, spacing} from 'src/theme';

import {Photo} from './Photo';

type Props = FieldProps & {photos: FormPhotos};

export function PhotosField({photos, error, ...field}: Props) {
  const viewer = usePhotoViewer();
  const {items, max} = photos;
  const viewed = items.map(({photo}) => ({photo, title: field.label}));
  const failure = items.find(item => item.failure)?.failure;
  const addLabel = max === 1 ? 'Add a photo' : 'Add photos';
  return (
    <Field
      {...field}
      error={
        failure ? `A photo did not upload, and is kept here. ${failure}` : error
      }>
      <View style={styles.tiles}>
        {items.map((item, index) => (
          <View key={identityOf(item.photo)}>
            <Photo
              compact
              photo={item.photo}
              label={`Photo ${index + 1}`}
              progress={item.progress}
              onPress={() => viewer.open(viewed, index)}
              style={styles.tile}
            />
            {!!item.failure && (
              <Touchable
                aria-label={`Retry photo ${index + 1}`}
                onPress={() => photos.retry(item)}
                style={styles.retry}>
                <Icon name="reload" color="white" />
                <Text variant="captionStrong" color="white">
                  Retry
                </Text>
              </Touchable>
            )}
            {item.progress === undefined && (
              <Touchable
                aria-label={`Remove photo ${index + 1}`}
                onPress={() => photos.remove(item)}
                style={styles.remove}>
                <View style={styles.cross}>
                  <Icon name="close" size="xs" color="white" />
                </View>
              </Touchable>
            )}
          </View>
        ))}
        {items.length < max && (
          <Touchable
            aria-label={addLabel}
            disabled={photos.isPreparing}
            onPress={() => photos.pick()}
            style={[styles.tile, styles.add]}>
            {photos.isPreparing ? (
              <Spinner small />
            ) : (
              <Icon name="camera-plus-outline" color="textSecondary" />
            )}
            <Text variant="captionStrong" color="textSecondary" centered>
              {addLabel}
            </Text>
          </Touchable>
        )}
      </View>
    </Field>
  );
}

const styles = StyleSheet.create({
  tiles: {flexDirection: 'row', flexWrap: 'wrap', gap: spacing.md},
  tile: {width: sizes.photo.field, height: sizes.photo.field},
  add: {
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xs,
    borderWidth: borders.thin,
    borderStyle: 'dashed',
    borderColor: colors.fieldBorder,
    borderRadius: radii.photo,
  },
  retry: {
    ...StyleSheet.absoluteFill,
    alignItems: 'center',
    justifyContent: 'flex-end',
    paddingBottom: spacing.md,
    borderRadius: radii.photo,
    backgroundColor: colors.photoScrim,
  },
  remove: {
    position: 'absolute',
    top: -spacing.sm,
    right: -spacing.sm,
    width: sizes.touch,
    height: sizes.touch,
    alignItems: 'flex-end',
    padding: spacing.xs,
  },
  cross: {
    padding: spacing.xs,
    borderWidth: borders.outline,
    borderColor: colors.white,
    borderRadius: radii.round,
    backgroundColor: colors.black,
  },
});
