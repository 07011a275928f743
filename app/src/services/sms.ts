import { Linking, Platform } from 'react-native';
import Share, { Social } from 'react-native-share';

/** Rejects when the device has no messaging app. */
export async function composeSms(message: string): Promise<void> {
  if (Platform.OS === 'ios') {
    return Linking.openURL(`sms:&body=${encodeURIComponent(message)}`);
  }
  // The library would open the Play Store instead.
  if (!(await Linking.canOpenURL('sms:'))) {
    throw new Error('No app sends SMS.');
  }
  // Android's composer decodes a link twice, which loses text at `&`, `+` and `%`.
  // The library throws when `recipient` is left out.
  await Share.shareSingle({ social: Social.Sms, recipient: '', message });
}
