import { defineStrings } from '../defineStrings';

export const detail = defineStrings({
  ko: { title: '소식' },
  en: { title: 'Notice' },
});
