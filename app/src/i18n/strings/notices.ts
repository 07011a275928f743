import { defineStrings } from '../defineStrings';

export const notices = defineStrings({ ko: {}, en: {} });
