export type { Board } from './board';
export { startProvince, type Province } from './province';
export { SAMPLES, typedBody } from './samples/posts';
export { numberedClasses } from './samples/schools';
export { SKINS, type School } from './school';
