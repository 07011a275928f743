/** A browser has no KakaoTalk to hand the text to. */
export async function shareToKakaoTalk(_message: string): Promise<boolean> {
  return false;
}
