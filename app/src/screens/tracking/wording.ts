import type {SharingStatus} from '@staffroom/protocol';

export const HEADLINES: Record<SharingStatus, string> = {
  sharing: 'Location sharing is on',
  offShift: 'Off shift',
  noPermission: 'Location permission needed',
};
