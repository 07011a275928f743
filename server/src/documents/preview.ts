import { cutToLength, searchForm } from '@notice-board/contract';

const PREVIEW_LENGTH = 200;

export function previewOf(text: string, title: string): string {
  const lines = text
    .slice(0, 3000)
    .split('\n')
    .map(line => line.replace(/\s+/g, ' ').trim())
    .filter(line => line && searchForm(line) !== searchForm(title));
  return cutToLength(lines.join('\n'), PREVIEW_LENGTH);
}
