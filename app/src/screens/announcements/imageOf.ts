import type {Announcement} from '@staffroom/protocol';

export const imageOf = ({imageKey, imageSize}: Announcement) =>
  imageKey && imageSize ? {key: imageKey, ...imageSize} : null;
