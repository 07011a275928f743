import type { Context, Feature } from '../context';

export function mealsFeature(_context: Context): Feature {
  return {};
}
