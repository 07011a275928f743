import { defineStrings } from '../defineStrings';

export const push = defineStrings({ ko: {}, en: {} });
