import type { Context, Feature } from '../context';

export function picturesFeature(_context: Context): Feature {
  return {};
}
