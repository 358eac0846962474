import {randomBytes} from 'node:crypto';
import {
  existsSync,
  linkSync,
  readFileSync,
  rmSync,
  writeFileSync,
} from 'node:fs';
import {join} from 'node:path';

export const secretPath = (dataDir: string) => join(dataDir, 'secret');

/** The key that signs tokens. It lives beside the database, so a leaked dump signs nobody in. */
export function loadSecret(dataDir: string) {
  const path = secretPath(dataDir);
  if (!existsSync(path)) {
    // Linking fails if the name is taken, so nodes that start together agree on one whole file.
    const draft = `${path}.${randomBytes(6).toString('hex')}`;
    writeFileSync(draft, randomBytes(32).toString('base64url'), {
      mode: 0o600,
      flush: true,
    });
    try {
      linkSync(draft, path);
    } catch (error) {
      if (!existsSync(path)) throw error;
    } finally {
      rmSync(draft);
    }
  }
  return readFileSync(path, 'utf8');
}
