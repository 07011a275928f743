import type { Context, Feature } from '../context';

export function pushFeature(_context: Context): Feature {
  return {};
}
