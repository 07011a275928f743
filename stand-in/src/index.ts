export type { Board, Post, PostFile } from './board';
export { startProvince, type Province } from './province';
export { SAMPLES, typedBody } from './samples/posts';
export { numberedClasses } from './samples/schools';
export { PLATFORM_NAMES, SKINS, type School } from './school';
export * from './samples/letters';
