import {LIMITS, type Task} from '@staffroom/protocol';
import {StyleSheet, View} from 'react-native';
import {Button} from 'src/components/buttons/Button';
import {Touchable} from 'src/components/buttons/Touchable';
import {Banner} from 'src/components/feedback/Banner';
import {Spinner} from 'src/components/feedback/Spinner';
import {Icon} from 'src/components/text/Icon';
import {Text} from 'src/components/text/Text';
import {useDialog} from 'src/contexts/DialogContext';
import {usePhotoViewer} from 'src/hooks/photos/usePhotoViewer';
import {useIsOffline} from 'src/hooks/requests/useIsOffline';
import {useAppDispatch, useAppSelector} from 'src/redux/hooks';
import {discardProof} from 'src/redux/taskWork/proof';
import {
  type ProofPhoto,
  selectUploads,
  uploadsRetried,
} from 'src/redux/taskWork/taskWorkSlice';
import {borders, colors, radii, spacing} from 'src/theme';

import {ProofTile} from './ProofTile';
import {Section} from './Section';
import {tileStyles} from './tileStyles';
import type {Proof} from './useProof';
import {useTaskWork} from './useTaskWork';

type Props = {
  task: Task;
  proof: Proof;
  isLocked: boolean;
  onPlaced: (top: number) => void;
};

export function UnsentProof({task, proof, isLocked, onPlaced}: Props) {
  const dispatch = useAppDispatch();
  const dialog = useDialog();
  const viewer = usePhotoViewer();
  const offline = useIsOffline();
  const {place, photos} = useTaskWork(task.id);
  const uploads = useAppSelector(selectUploads);
  const {isWanted} = proof;
  if (!isWanted && photos.length === 0) return null;

  const problemOf = ({id}: ProofPhoto) =>
    offline ? undefined : uploads[id]?.problem;
  const problem = photos.map(problemOf).find(Boolean);
  const viewed = photos.map(photo => ({photo, title: 'Your photo'}));

  function stateOf(photo: ProofPhoto) {
    if (photo.storedAs) return 'uploaded';
    return problemOf(photo) ? 'failed' : 'waiting';
  }

  function explanation() {
    if (!isWanted)
      return 'This task no longer takes your proof. Your photos stay on this device until you remove them.';
    if (photos.length === 0)
      return task.proofRequired
        ? 'Add at least one photo of the finished work. You can take it without a connection.'
        : 'No photo is needed, but you can add some.';
    return offline && photos.some(photo => !photo.storedAs)
      ? 'Kept on this device. They upload by themselves when you reconnect.'
      : 'Photos are handed in when you mark the task done.';
  }

  async function remove(unwanted: ProofPhoto[]) {
    const isSure = await dialog.confirm({
      title:
        unwanted.length === 1 ? 'Remove this photo?' : 'Remove these photos?',
      message: 'A photo taken here is not saved anywhere else.',
      confirmLabel: 'Remove',
      cancelLabel: 'Keep',
      danger: true,
    });
    if (isSure) dispatch(discardProof(place, unwanted));
  }

  return (
    <Section
      onLayout={({nativeEvent}) => onPlaced(nativeEvent.layout.y)}
      title={isWanted ? 'Proof' : 'Your unsent photos'}
      aside={isWanted ? `${photos.length} of ${LIMITS.taskPhotos}` : undefined}>
      <View style={tileStyles.grid}>
        {photos.map((photo, index) => (
          <ProofTile
            key={photo.id}
            photo={photo}
            number={index + 1}
            state={isWanted ? stateOf(photo) : undefined}
            progress={uploads[photo.id]?.progress}
            onPress={() => viewer.open(viewed, index)}
            onRemove={isLocked ? undefined : () => void remove([photo])}
          />
        ))}
        {isWanted && proof.hasRoom && (
          <Touchable
            aria-label="Add proof"
            disabled={isLocked || proof.isPreparing}
            onPress={proof.add}
            style={[tileStyles.large, styles.add]}>
            {proof.isPreparing ? (
              <Spinner small />
            ) : (
              <Icon name="camera-plus-outline" size="lg" color="accent" />
            )}
            <Text variant="captionStrong">Add proof</Text>
          </Touchable>
        )}
      </View>
      {isWanted && !!problem && (
        <Banner
          inset
          tone="danger"
          message={problem}
          action={{label: 'Retry', onPress: () => dispatch(uploadsRetried())}}
        />
      )}
      <Text variant="explanation" color="textSecondary">
        {explanation()}
      </Text>
      {!isWanted && (
        <Button
          compact
          variant="secondary"
          label="Remove my photos"
          onPress={() => void remove(photos)}
        />
      )}
    </Section>
  );
}

const styles = StyleSheet.create({
  add: {
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xs,
    borderWidth: borders.thin,
    borderStyle: 'dashed',
    borderColor: colors.fieldBorder,
    borderRadius: radii.photo,
  },
});
