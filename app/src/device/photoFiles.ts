import type {PhotoFiles} from 'src/apis/photos';

import type {Bytes} from './fileShelf';
import {newId} from './newId';
import {photoCache} from './photoCache';
import {keptShelf} from './shelves';

const prefixOf = (userId: string) => `${userId}.`;

/** Photos that wait to be sent. An id is a file's name, and begins with its owner's id. */
export const photoFiles = {
  async keep(userId: string, jpeg: Bytes) {
    const id = `${prefixOf(userId)}${newId()}.jpg`;
    await keptShelf.write(id, jpeg);
    return id;
  },
  peek: (id: string) => keptShelf.peek(id),
  locate: (id: string) => keptShelf.locate(id),
  formPart: (id: string) => keptShelf.formPart(id),
  remove: (id: string) => keptShelf.remove(id),
  async uploaded(id: string, key: string) {
    const jpeg = await keptShelf.read(id);
    if (jpeg) await photoCache.save(key, 'full', jpeg);
  },
  async removeAllOf(userId: string) {
    for (const {name} of await keptShelf.list()) {
      if (name.startsWith(prefixOf(userId))) await keptShelf.remove(name);
    }
  },
} satisfies PhotoFiles & Record<string, unknown>;
