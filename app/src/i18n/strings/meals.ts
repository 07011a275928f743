import { defineStrings } from '../defineStrings';

export const meals = defineStrings({ ko: {}, en: {} });
