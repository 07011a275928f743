import { defineStrings } from '../defineStrings';

export const push = defineStrings({
  ko: {
    many: '새 소식 {{count}}건 보기',
    share: '{{title}} {{count}}건',
    noticesChannel: '새 소식',
    reminder: '{{name}} · 챙길 일',
    withdrawnReminder: '학교에서 내린 글이에요: {{title}}',
    serviceChannel: '알림 대기',
    serviceTitle: '학교 소식을 기다리고 있어요',
    denied: '알림이 꺼져 있어요',
    deniedTip:
      '새 글이 올라와도 알려 드릴 수 없어요. 화면을 당겨 새로고침하면 볼 수 있어요.',
    openSettings: '휴대폰 설정 열기',
    service: '앱을 닫아도 바로 받기',
    serviceHint: '상태 표시줄에 조용한 알림이 하나 떠 있어요.',
    battery: '방학에도 알림을 받으려면',
    batteryTip:
      '앱을 오래 열지 않으면 휴대폰이 알림을 멈출 수 있어요. 배터리 최적화에서 이 앱을 빼 주세요.',
    openBattery: '배터리 설정 열기',
    how: {
      service: '앱을 닫아도 새 글을 찾으면 몇 초 안에 알려 드려요.',
      fetch: '앱을 닫으면 알림이 15분 넘게 늦을 수 있어요.',
      ios: '앱이 열려 있으면 바로, 닫혀 있으면 iOS가 정한 때에 알려 드려요. 앱을 강제 종료하면 다시 열 때까지 알림이 오지 않아요.',
      web: '이 페이지가 열려 있는 동안 화면 위쪽에 알림이 떠요.',
    },
  },
  en: {
    many: 'See new notices ({{count}})',
    share: '{{title}} ({{count}})',
    noticesChannel: 'New notices',
    reminder: '{{name}} · To do',
    withdrawnReminder: 'Withdrawn by the school: {{title}}',
    serviceChannel: 'Waiting for notices',
    serviceTitle: 'Waiting for news from school',
    denied: 'Notifications are off',
    deniedTip:
      'We cannot alert you to new notices. Pull to refresh to see them.',
    openSettings: 'Open system settings',
    service: 'Alert at once with the app closed',
    serviceHint: 'Keeps one silent notification in the status bar.',
    battery: 'Keep alerts through school holidays',
    batteryTip:
      'Android may stop an app that goes unopened for long. Exempt this one from battery optimisation.',
    openBattery: 'Open battery settings',
    how: {
      service:
        'Alerts arrive within seconds of a notice being found, with the app closed too.',
      fetch: 'With the app closed, alerts can be 15 minutes late or more.',
      ios: 'Alerts arrive at once while the app is open, and when iOS chooses while it is closed. After a force-quit none arrive until you open it.',
      web: 'Alerts show as a banner while this page is open.',
    },
  },
});
