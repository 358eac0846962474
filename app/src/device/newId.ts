import {getRandomValues} from 'expo-crypto';
import {v7} from 'uuid';

/** Phones have no global `crypto`, so uuid is handed its random bytes. */
export const newId = () => v7({random: getRandomValues(new Uint8Array(16))});
