import { defineStrings } from '../defineStrings';

export const student = defineStrings({ ko: {}, en: {} });
