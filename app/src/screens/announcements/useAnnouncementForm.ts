import {zodResolver} from '@hookform/resolvers/zod';
import {type Announcement, announcementInputSchema} from '@staffroom/protocol';
import {useForm} from 'react-hook-form';
import {useSubmit} from 'src/hooks/forms/useSubmit';
import {savedPhoto, useFormPhotos} from 'src/hooks/photos/useFormPhotos';
import {useIdempotencyKey} from 'src/hooks/requests/useIdempotencyKey';
import {useLeaveGuard} from 'src/hooks/ui/useLeaveGuard';
import {announcementsApi, storeAnnouncement} from 'src/redux/announcementsApi';
import {useAppDispatch} from 'src/redux/hooks';

/** Corrects `original`, or without one publishes a new announcement. */
export function useAnnouncementForm(
  original: Announcement | undefined,
  onSaved: (announcement: Announcement) => void,
) {
  const dispatch = useAppDispatch();
  const withKey = useIdempotencyKey();
  const [publish] = announcementsApi.usePublishAnnouncementMutation();
  const [change] = announcementsApi.useChangeAnnouncementMutation();
  const form = useForm({
    resolver: zodResolver(announcementInputSchema),
    defaultValues: {
      title: original?.title ?? '',
      body: original?.body ?? '',
      pinned: false,
    },
  });
  const photos = useFormPhotos({
    place: 'announcementEditor',
    max: 1,
    initial: original?.imageKey ? [savedPhoto(original.imageKey)] : [],
  });
  const markSaved = useLeaveGuard(form.formState.isDirty || photos.isDirty);

  const submit = useSubmit(form, async ({pinned, ...words}) => {
    const [imageKey] = await photos.uploadAll();
    const input = {...words, pinned, imageKey};
    const saved = await (original
      ? change({
          id: original.id,
          ...words,
          imageKey: imageKey ?? null,
        }).unwrap()
      : withKey(input, key => publish({input, key}).unwrap()));
    dispatch(storeAnnouncement(saved));
    markSaved();
    onSaved(saved);
  });

  return {form, photos, submit};
}
