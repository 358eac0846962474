import {LIMITS, PHOTO_TOO_MANY_PIXELS} from '@staffroom/protocol';
import {createReadStream} from 'node:fs';
import {text} from 'node:stream/consumers';
import sharp from 'sharp';

import {Refusal} from '../platform/refusal';

// Twice the width of a chat bubble, for sharp screens.
const THUMBNAIL_EDGE = 560;

// Uploads reach only the decoders of photo formats. SVG, for one, can name other files.
sharp.block({operation: ['VipsForeignLoad']});
sharp.unblock({
  operation: ['Jpeg', 'Png', 'Webp', 'Nsgif'].map(
    format => `VipsForeignLoad${format}`,
  ),
});
sharp.cache(false);
sharp.concurrency(1);

const refuse = (message: string) =>
  new Refusal('invalid', message, {field: 'file'});

async function whyUnreadable(path: string) {
  const head = await text(createReadStream(path, {start: 4, end: 11}));
  return /^ftyp(hei[cxms]|hev[cx]|m[is]f1)/.test(head)
    ? refuse('The photo is in HEIC format. Save it as JPEG and send it again')
    : refuse(
        'The file is not an image, or is damaged. Send a JPEG, PNG, WebP or GIF',
      );
}

const toJpeg = (
  image: ReturnType<typeof sharp>,
  edge: number,
  quality: number,
) =>
  image
    .resize(edge, edge, {fit: 'inside', withoutEnlargement: true})
    .flatten({background: 'white'})
    .jpeg({quality})
    .toBuffer({resolveWithObject: true});

/** Decodes an upload and writes it afresh: upright, within our size, and without its metadata. */
export async function encodePhoto(path: string) {
  try {
    const upload = sharp(path, {
      autoOrient: true,
      limitInputPixels: false,
      failOn: 'error',
    });
    const {width, height} = await upload.metadata();
    if (width * height > LIMITS.photoPixels) {
      throw new Refusal('too_large', PHOTO_TOO_MANY_PIXELS, {field: 'file'});
    }
    const full = await toJpeg(upload, LIMITS.photoLongEdge, 82);
    const thumbnail = await toJpeg(sharp(full.data), THUMBNAIL_EDGE, 70);
    return {
      width: full.info.width,
      height: full.info.height,
      files: {full: full.data, thumbnail: thumbnail.data},
    };
  } catch (error) {
    throw error instanceof Refusal ? error : await whyUnreadable(path);
  }
}
