import { Linking, Platform } from 'react-native';
import Share from 'react-native-share';

async function isInstalled(): Promise<boolean> {
  return Platform.OS === 'android'
    ? (await Share.isPackageInstalled('com.kakao.talk')).isInstalled
    : Linking.canOpenURL('kakaolink://');
}

/** False when KakaoTalk is missing. The library has no target for it, so the parent picks it in the share sheet. */
export async function shareToKakaoTalk(message: string): Promise<boolean> {
  if (!(await isInstalled())) {
    return false;
  }
  await Share.open({ message, failOnCancel: false });
  return true;
}
