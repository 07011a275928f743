import type { Context, Feature } from '../context';

export function directoryFeature(_context: Context): Feature {
  return {};
}
