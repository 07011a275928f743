import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { Linking, Platform } from 'react-native';
import { isTablet } from 'react-native-device-info';
import Share from 'react-native-share';
import { shareTextOf } from '../src/utils/shareText';
import { openApp, PUSH, tap } from './support/openApp';
import { NOTICE, STUDENT } from './support/standInApi';

const TEXT = '[가람초등학교] 내일 준비물\n\n준비물 줄자 <9회>';

async function openNotice(pages?) {
  const { gateway } = await openApp(pages);
  act(() => gateway.fireOpen(PUSH));
  await screen.findByText('Open original');
}

describe.each([
  [
    'ios',
    { links: [[`sms:&body=${encodeURIComponent(TEXT)}`]], intents: [] },
    () => Linking.canOpenURL,
    'kakaolink://',
    isInstalled => isInstalled,
  ],
  [
    'android',
    { links: [], intents: [[{ social: 'sms', recipient: '', message: TEXT }]] },
    () => Share.isPackageInstalled,
    'com.kakao.talk',
    isInstalled => ({ isInstalled }),
  ],
])('on %s', (os, sms, detector, kakaoName, detected) => {
  beforeEach(() => {
    Platform.OS = os;
  });

  test('KakaoTalk gets the text, and cancelling is not taken for its absence', async () => {
    await openNotice();
    detector().mockResolvedValue(detected(true));
    Share.open.mockResolvedValue({ success: false, dismissedAction: true });
    await tap('Send via KakaoTalk');
    await waitFor(() =>
      expect(Share.open).toHaveBeenCalledWith({
        message: TEXT,
        failOnCancel: false,
      }),
    );
    expect(detector()).toHaveBeenCalledWith(kakaoName);
    expect(screen.queryByText('KakaoTalk not installed')).toBeNull();
  });

  test('without KakaoTalk the same text is offered by SMS', async () => {
    await openNotice();
    detector().mockResolvedValue(detected(false));
    await tap('Send via KakaoTalk');
    await screen.findByText('KakaoTalk not installed');
    Linking.canOpenURL.mockResolvedValue(true);
    await act(async () =>
      fireEvent.press(screen.getAllByLabelText('Send SMS').at(-1)),
    );
    expect({
      links: Linking.openURL.mock.calls,
      intents: Share.shareSingle.mock.calls,
    }).toEqual(sms);
    expect(Share.open).not.toHaveBeenCalled();
  });
});

test('an Android tablet with no messaging app says so', async () => {
  Platform.OS = 'android';
  await openNotice();
  Linking.canOpenURL.mockResolvedValue(false);
  await tap('Send SMS');
  expect(await screen.findByText('SMS not supported.')).toBeOnTheScreen();
  expect(Share.shareSingle).not.toHaveBeenCalled();
});

test('a tablet says that it cannot call, and a phone opens the dialer', async () => {
  await openNotice();
  isTablet.mockReturnValueOnce(true);
  await tap('Call school');
  expect(await screen.findByText('Calling not supported.')).toBeOnTheScreen();
  await tap('Call school');
  expect(Linking.openURL.mock.calls).toEqual([['tel:0639991001']]);
});

test('Call school is disabled with no number', async () => {
  await openNotice({
    students: [{ ...STUDENT, school: { ...STUDENT.school, phone: '' } }],
  });
  expect(await screen.findByLabelText('Call school')).toBeDisabled();
});

test('bold stays bold, and an attachment opens in the system viewer', async () => {
  await openNotice();
  expect(screen.getByText('준비물')).toHaveStyle({ fontWeight: 'bold' });
  fireEvent.press(screen.getByText('안내.hwp'));
  expect(Linking.openURL).toHaveBeenCalledWith('https://school.test/file');
});

test('share text is cut only past 1,000 characters, and never inside an emoji', () => {
  const bodyText = `${'가'.repeat(992)}👨‍👩‍👧`;
  const whole = `[교] 글\n\n${bodyText}`;
  expect(shareTextOf('교', { title: '글', bodyText })).toBe(whole);
  expect(shareTextOf('교', { title: '글', bodyText: `${bodyText}끝` })).toBe(
    `${whole}…(continued in app)`,
  );
});

test('an empty body shares its letters, and with no text at all its files and address', () => {
  const notice = { ...NOTICE, bodyText: '' };
  const start = '[교] 내일 준비물\n\n';
  expect(shareTextOf('교', NOTICE, ['편지'])).toBe(start + NOTICE.bodyText);
  expect(shareTextOf('교', notice, ['', '편지', '신청서'])).toBe(
    `${start}편지\n\n신청서`,
  );
  expect(shareTextOf('교', notice, [''])).toBe(
    `${start}안내.hwp\nhttps://school.test/1`,
  );
});
