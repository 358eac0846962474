import {randomUUID} from 'node:crypto';

/** 122 random bits in 22 characters. Every message stores and indexes two ids, so length counts. */
export const newId = () =>
  Buffer.from(randomUUID().replaceAll('-', ''), 'hex').toString('base64url');
