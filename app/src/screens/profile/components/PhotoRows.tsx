import {Banner} from 'src/components/feedback/Banner';
import {ListRow} from 'src/components/lists/ListRow';

import {useProfilePhoto} from '../hooks/useProfilePhoto';

type Props = {hasPhoto: boolean};

export function PhotoRows({hasPhoto}: Props) {
  const {isBusy, failure, pick, remove} = useProfilePhoto();
  if (isBusy)
    return <ListRow icon="cloud-upload-outline" title="Saving your photo…" />;
  return (
    <>
      {failure && (
        <Banner
          tone="danger"
          message={`Your new photo is waiting. ${failure.problem}`}
          action={{label: 'Try again', onPress: failure.retry}}
        />
      )}
      <ListRow
        icon="camera-outline"
        title={hasPhoto ? 'Change photo' : 'Add a photo'}
        onPress={pick}
      />
      {hasPhoto && (
        <ListRow
          icon="trash-can-outline"
          title="Remove photo"
          onPress={remove}
        />
      )}
    </>
  );
}
