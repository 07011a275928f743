import type { Notice } from '@notice-board/contract';
import type { AnyNode } from 'domhandler';
import { readBlocks, type BodyOrigin } from './readBlocks';
import { writeBlocks } from './write';

export function cleanBody(
  nodes: readonly AnyNode[],
  origin: BodyOrigin,
): Pick<Notice, 'bodyHtml' | 'bodyText'> {
  const { html, text } = writeBlocks(readBlocks(nodes, origin));
  return { bodyHtml: html, bodyText: text };
}
