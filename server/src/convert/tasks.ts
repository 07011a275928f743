import type { cleanPost } from './cleanPost';
import type { Letter } from './types';

/** What a worker can do. Each task loads only its own code. */
export const tasks = {
  readFile: async (bytes: Uint8Array, picturePrefix: string): Promise<Letter> =>
    (await import('./readLetter')).readLetter(bytes, picturePrefix),

  wholePicture: async (bytes: Uint8Array): Promise<Uint8Array> =>
    (await import('./pictures/whole')).wholePicture(bytes),

  cleanPost: (async (...inputs) =>
    (await import('./cleanPost')).cleanPost(...inputs)) as typeof cleanPost,
};

export type Tasks = typeof tasks;
