import {useEffect, useRef, useState} from 'react';
import {failureOf} from 'src/apis/ApiError';
import {apiClient} from 'src/apis/client';
import {type LocalPhoto, uploadPhoto} from 'src/apis/photos';
import {useDialog} from 'src/contexts/DialogContext';
import {useToast} from 'src/contexts/ToastContext';
import {photoFiles} from 'src/device/photoFiles';
import {usePhotoPicker} from 'src/hooks/photos/usePhotoPicker';

import {useSaveProfile} from './useSaveProfile';

/** A picked photo is saved at once, also if the screen is left. After a failure it waits for a retry. */
export function useProfilePhoto() {
  const dialog = useDialog();
  const toast = useToast();
  const save = useSaveProfile();
  const [isSaving, setIsSaving] = useState(false);
  const [failed, setFailed] = useState<{photo: LocalPhoto; problem: string}>();
  const waiting = useRef<LocalPhoto>(undefined);

  function dropWaiting() {
    if (waiting.current) void photoFiles.remove(waiting.current.id);
    waiting.current = undefined;
  }
  useEffect(() => dropWaiting, []);

  async function send(photo: LocalPhoto) {
    waiting.current = undefined;
    setFailed(undefined);
    setIsSaving(true);
    try {
      const {key} = await uploadPhoto(apiClient, photoFiles, photo);
      await save({photoKey: key}, 'Photo saved');
      void photoFiles.remove(photo.id);
    } catch (error) {
      waiting.current = photo;
      setFailed({photo, problem: failureOf(error).message});
      toast.error('The photo was not saved');
    }
    setIsSaving(false);
  }

  const picker = usePhotoPicker({
    place: 'profile',
    max: 1,
    onPicked([photo]) {
      dropWaiting();
      if (photo) void send(photo);
    },
  });

  async function remove() {
    const agreed = await dialog.confirm({
      title: 'Remove your photo?',
      message: 'Colleagues will see your initials.',
      confirmLabel: 'Remove',
      danger: true,
    });
    if (!agreed) return;
    await save({photoKey: null}, 'Photo removed').catch((error: unknown) =>
      toast.error(failureOf(error).message),
    );
  }

  return {
    isBusy: isSaving || picker.isPreparing,
    failure: failed && {
      problem: failed.problem,
      retry: () => void send(failed.photo),
    },
    pick: picker.open,
    remove: () => void remove(),
  };
}
