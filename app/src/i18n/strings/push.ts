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
    serviceHint: '상태 표시줄에 조용한 알림이 하나 떠 있고, 배터리를 더 써요.',
    heard: '서버와 마지막으로 연결된 때: {{time}}',
    heardClosed: '앱이 닫힌 동안에는: {{time}}',
    notYet: '아직 없어요',
    step: {
      permission: {
        title: '알림을 허용해 주세요',
        tip: '휴대폰이 이 앱의 알림을 막고 있어요.',
        action: '앱 설정 열기',
      },
      refresh: {
        title: '백그라운드 앱 새로 고침을 켜 주세요',
        tip: '꺼져 있으면 닫힌 앱이 새 글을 확인할 수 없어요. 저전력 모드에서도 꺼져요.',
        action: '앱 설정 열기',
      },
      start: {
        title: '바로 받기가 시작되지 않았어요',
        tip: '다시 해도 안 되면 휴대폰을 껐다 켜 주세요.',
        action: '다시 시작',
      },
      battery: {
        title: '알림이 끊기지 않게 하려면',
        tip: '휴대폰을 다시 켜거나 앱을 오래 열지 않으면 알림이 늦어질 수 있어요. 배터리 최적화에서 이 앱을 빼 주세요.',
        action: '배터리 설정 열기',
      },
    },
    how: {
      noStudents: '학생을 추가하면 알림이 시작돼요.',
      onlyOpen: '앱을 닫으면 알림이 오지 않아요.',
      service:
        '바로 받기가 실행 중이에요. 앱을 닫아도 새 글을 찾으면 몇 초 안에 알려 드려요.',
      noService:
        '바로 받기가 멈춰 있어요. 앱을 닫으면 알림이 15분 넘게 늦을 수 있어요.',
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
    serviceHint:
      'Keeps one silent notification in the status bar, and uses more battery.',
    heard: 'Last heard from the server: {{time}}',
    heardClosed: 'With the app closed: {{time}}',
    notYet: 'not yet',
    step: {
      permission: {
        title: 'Allow notifications',
        tip: 'The phone is blocking this app’s alerts.',
        action: 'Open app settings',
      },
      refresh: {
        title: 'Turn on Background App Refresh',
        tip: 'Without it the closed app cannot check for notices. Low Power Mode turns it off too.',
        action: 'Open app settings',
      },
      start: {
        title: 'The service did not start',
        tip: 'If it fails again, restart the phone.',
        action: 'Start it again',
      },
      battery: {
        title: 'Keep alerts coming',
        tip: 'Alerts can be late after the phone restarts, or when the app goes unopened for long. Exempt it from battery optimisation.',
        action: 'Open battery settings',
      },
    },
    how: {
      noStudents: 'Alerts start once you add a student.',
      onlyOpen: 'No alerts arrive while the app is closed.',
      service:
        'The background service is running. Alerts arrive within seconds of a notice being found, with the app closed too.',
      noService:
        'The background service is not running. With the app closed, alerts can be 15 minutes late or more.',
      ios: 'Alerts arrive at once while the app is open, and when iOS chooses while it is closed. After a force-quit none arrive until you open it.',
      web: 'Alerts show as a banner while this page is open.',
    },
  },
});
