import { join } from 'node:path';

export function getSampleClipPath(name: string): string {
  return join(__dirname, '..', 'clips', `${name}.mp4`);
}
