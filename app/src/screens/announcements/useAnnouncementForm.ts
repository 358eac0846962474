import {zodResolver} from '@hookform/resolvers/zod';
import {type Announcement, announcementInputSchema} from '@staffroom/protocol';
import {useForm} from 'react-hook-form';
import {ApiError, failureOf} from 'src/apis/ApiError';
import {problemLabel} from 'src/helpers/problemLabel';
import {useSubmit} from 'src/hooks/forms/useSubmit';
import {useFormPhotos} from 'src/hooks/photos/useFormPhotos';
import {useIdempotencyKey} from 'src/hooks/requests/useIdempotencyKey';
import {useLeaveGuard} from 'src/hooks/ui/useLeaveGuard';
import {announcementsApi, storeAnnouncement} from 'src/redux/announcementsApi';
import {useAppDispatch} from 'src/redux/hooks';

export function useAnnouncementForm(
  onPublished: (announcement: Announcement) => void,
) {
  const dispatch = useAppDispatch();
  const withKey = useIdempotencyKey();
  const [publish] = announcementsApi.usePublishAnnouncementMutation();
  const form = useForm({
    resolver: zodResolver(announcementInputSchema),
    defaultValues: {title: '', body: '', pinned: false},
  });
  const photos = useFormPhotos({place: 'announcementEditor', max: 1});
  const markSaved = useLeaveGuard(form.formState.isDirty || photos.isDirty);

  const submit = useSubmit(form, async values => {
    try {
      const [imageKey] = await photos.uploadAll();
      const input = {...values, imageKey};
      const published = await withKey(input, key =>
        publish({input, key}).unwrap(),
      );
      dispatch(storeAnnouncement(published));
      markSaved();
      onPublished(published);
    } catch (error) {
      throw new ApiError({...failureOf(error), message: problemLabel(error)});
    }
  });

  return {form, photos, submit};
}
