import { defineStrings } from '../defineStrings';

export const meals = defineStrings({
  ko: {
    title: '급식',
    readAt: '{{time}} 기준',
    inLine: '학교 홈페이지를 읽을 차례를 기다리고 있어요.',
    previousWeek: '이전 주',
    nextWeek: '다음 주',
    thisWeek: '이번 주로',
    type: { breakfast: '아침', lunch: '점심', dinner: '저녁', other: '식사' },
    kcal: '{{kcal}} kcal',
    legendCaution: '번호가 없는 음식에도 알레르기 성분이 있을 수 있어요.',
    dishWithAllergens: '{{dish}}, 알레르기 {{numbers}}',
    none: '등록된 급식이 없어요.',
    failed: '급식을 불러오지 못했어요',
    stale: '지금은 새로 읽지 못해 저장된 식단을 보여 드려요.',
    noStudent: '학생을 추가하면 급식을 볼 수 있어요',
    legendTitle: '알레르기 번호',
    legend:
      '난류,우유,메밀,땅콩,대두,밀,고등어,게,새우,돼지고기,복숭아,토마토,아황산류,호두,닭고기,쇠고기,오징어,조개류,잣',
  },
  en: {
    title: 'Meals',
    readAt: 'as of {{time}}',
    inLine: 'Waiting for our turn to read the school’s website.',
    previousWeek: 'Previous week',
    nextWeek: 'Next week',
    thisWeek: 'Go to this week',
    type: {
      breakfast: 'Breakfast',
      lunch: 'Lunch',
      dinner: 'Dinner',
      other: 'Meal',
    },
    kcal: '{{kcal}} kcal',
    legendCaution: 'A dish with no number may still hold allergens.',
    dishWithAllergens: '{{dish}}, allergens {{numbers}}',
    none: 'No meal posted.',
    failed: 'Could not load meals',
    stale: 'The menu could not be read again. Showing the saved one.',
    noStudent: 'Add a student to see meals',
    legendTitle: 'Allergen numbers',
    legend:
      'Egg,Milk,Buckwheat,Peanut,Soy,Wheat,Mackerel,Crab,Shrimp,Pork,Peach,Tomato,Sulphites,Walnut,Chicken,Beef,Squid,Shellfish,Pine nut',
  },
});
