import type { Context, Feature } from '../context';

export function noticesFeature(_context: Context): Feature {
  return {};
}
