import { defineStrings } from '../defineStrings';

export const home = defineStrings({ ko: {}, en: {} });
