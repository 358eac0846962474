import type {Announcement} from '@staffroom/protocol';
import {momentLabel} from 'src/helpers/momentLabel';
import {usePerson} from 'src/hooks/people/usePerson';

/** Who published it and when, in words. */
export const useCredit = (
  {authorId, publishedAt}: Announcement,
  now: number,
) => ({
  author: usePerson(authorId)?.displayName ?? 'A colleague',
  published: momentLabel(publishedAt, now),
});
