import type { UnreadableReason } from '@notice-board/contract';
import { MEGABYTE } from './limits';

/** The file's own fault: the same bytes would be refused again. */
export class UnreadableFile extends Error {
  constructor(
    readonly reason: UnreadableReason,
    message: string,
  ) {
    super(message);
  }
}

export const overBytes = (part: string, limit: number): UnreadableFile =>
  new UnreadableFile('tooLarge', `${part} is over ${limit / MEGABYTE} MB.`);

export const lockedFile = (): UnreadableFile =>
  new UnreadableFile('locked', 'The file is locked with a password or DRM.');

export const unknownFormat = (): UnreadableFile =>
  new UnreadableFile(
    'unknownFormat',
    'The file is not HWP, HWPX, PDF or a picture.',
  );

export const tooIntricate = (): UnreadableFile =>
  new UnreadableFile(
    'tooLarge',
    'The letter has too many parts, or nests them too deep.',
  );
