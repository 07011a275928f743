import { Linking } from 'react-native';

export function composeSms(message: string): Promise<void> {
  return Linking.openURL(`sms:?body=${encodeURIComponent(message)}`);
}
