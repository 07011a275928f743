import { defineStrings } from '../defineStrings';

export const body = defineStrings({ ko: {}, en: {} });
