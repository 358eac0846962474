import type {Photo} from '@staffroom/protocol';
import {useEffect, useRef, useState} from 'react';
import {failureOf} from 'src/apis/ApiError';
import {apiClient} from 'src/apis/client';
import {downloadPhoto, uploadPhoto} from 'src/apis/photos';
import type {TransferOptions} from 'src/apis/transfer';
import {photoFiles} from 'src/device/photoFiles';
import {useMe} from 'src/hooks/account/useMe';

import {usePhotoPicker} from './usePhotoPicker';
import {type AnyPhoto, identityOf} from './usePhotoUri';

export interface FormPhoto {
  /** A stored one that has no `key` here is borrowed, and is uploaded again as one's own. */
  photo: AnyPhoto;
  /** What the form saves. It is there once the server has the photo. */
  key?: string;
  progress?: number;
  failure?: string;
}

/** A photo that the record being edited already has. Tiles are square, so its shape is not needed. */
export const savedPhoto = (key: string): FormPhoto => ({
  key,
  photo: {key, width: 1, height: 1},
});

async function uploadCopy(
  userId: string,
  {key, ...size}: Photo,
  options: TransferOptions,
) {
  const id = await photoFiles.keep(
    userId,
    await downloadPhoto(apiClient, key, 'full'),
  );
  return uploadPhoto(apiClient, photoFiles, {id, ...size}, options).finally(
    () => void photoFiles.remove(id),
  );
}

function removeFile({photo}: FormPhoto) {
  if ('id' in photo) void photoFiles.remove(photo.id);
}

type Options = {
  /** Names the form, such as `taskEditor`. */
  place: string;
  max: number;
  initial?: FormPhoto[];
};

/** The photos of a form, for a `PhotosField`. They upload when it is saved, each only once. */
export function useFormPhotos({place, max, initial = []}: Options) {
  const userId = useMe().id;
  const [items, setItems] = useState(initial);
  const [isDirty, setIsDirty] = useState(false);
  // Uploads outlast a render, so they read the list from here.
  const latest = useRef(items);
  const uploads = useRef(new Map<AnyPhoto, Promise<string>>());
  useEffect(() => () => latest.current.forEach(removeFile), []);

  function show(next: FormPhoto[]) {
    latest.current = next;
    setItems(next);
  }
  const mark = (photo: AnyPhoto, state: Omit<FormPhoto, 'photo'>) =>
    show(
      latest.current.map(item =>
        item.photo === photo ? {photo, ...state} : item,
      ),
    );

  async function send(photo: AnyPhoto) {
    const onProgress = (progress: number) => mark(photo, {progress});
    onProgress(0);
    try {
      const {key} = await ('key' in photo
        ? uploadCopy(userId, photo, {onProgress})
        : uploadPhoto(apiClient, photoFiles, photo, {onProgress}));
      mark(photo, {key});
      return key;
    } catch (error) {
      uploads.current.delete(photo);
      mark(photo, {failure: failureOf(error).message});
      throw error;
    }
  }

  function upload({photo}: FormPhoto) {
    const running = uploads.current.get(photo) ?? send(photo);
    uploads.current.set(photo, running);
    return running;
  }

  const picker = usePhotoPicker({
    place,
    max: max - items.length,
    onPicked(added) {
      setIsDirty(true);
      show([...latest.current, ...added.map(photo => ({photo}))]);
    },
  });

  return {
    items,
    max,
    isDirty,
    isPreparing: picker.isPreparing,
    pick: picker.open,
    remove(unwanted: FormPhoto) {
      setIsDirty(true);
      show(
        latest.current.filter(
          ({photo}) => identityOf(photo) !== identityOf(unwanted.photo),
        ),
      );
      removeFile(unwanted);
    },
    retry: (item: FormPhoto) => void upload(item).catch(() => undefined),
    /** Shows the record's photos as they now stand. */
    reset(keys: string[]) {
      latest.current.forEach(removeFile);
      show(keys.map(savedPhoto));
    },
    /** Gives every photo's key, in order. After a failure all are still here, to try again. */
    async uploadAll() {
      const nextWaiting = () => latest.current.find(item => !item.key);
      // One at a time, so that on a poor signal some get through.
      for (let item = nextWaiting(); item; item = nextWaiting())
        await upload(item);
      return latest.current.flatMap(item => item.key ?? []);
    },
  };
}

export type FormPhotos = ReturnType<typeof useFormPhotos>;
