import type { Context, Feature } from '../context';

export function followingFeature(_context: Context): Feature {
  return {};
}
