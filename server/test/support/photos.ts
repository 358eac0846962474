import sharp from 'sharp';

export const plainImage = (width = 40, height = 30) =>
  sharp({create: {width, height, channels: 3, background: 'teal'}});

export function upload(person, bytes) {
  const form = new FormData();
  form.append('file', new Blob([bytes], {type: 'image/jpeg'}), 'photo.jpg');
  return person.request('POST', '/media', form);
}

/** Uploads a small photo, and returns its key. */
export async function uploadPhoto(person) {
  return (await upload(person, await plainImage().jpeg().toBuffer())).body.key;
}

export const canDownload = async (person, key) =>
  (await person.request('GET', `/media/${key}`)).status === 200;
