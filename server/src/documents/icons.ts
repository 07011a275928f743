import type { Image } from './blocks';

const LARGEST_ICON = { width: 48, height: 32 };

export function isIconSized({
  width,
  height,
}: Omit<Image, 'address'>): boolean {
  return (
    Boolean(width && height) &&
    Number(width) <= LARGEST_ICON.width &&
    Number(height) <= LARGEST_ICON.height
  );
}
