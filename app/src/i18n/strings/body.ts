import { defineStrings } from '../defineStrings';

export const body = defineStrings({
  ko: {
    picture: '그림',
    enlarge: '{{name}} 크게 보기',
    pictureFailed:
      '그림을 불러오지 못했어요. 눌러서 다시 시도하거나 원문에서 확인해 주세요.',
    readOn: '이어서 보기',
    wideTable: '옆으로 밀어서 표 보기',
  },
  en: {
    picture: 'Picture',
    enlarge: 'Enlarge: {{name}}',
    pictureFailed:
      'The picture could not be loaded. Tap to try again, or open the original.',
    readOn: 'Read on',
    wideTable: 'Swipe to see the whole table',
  },
});
