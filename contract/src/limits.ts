/** Lengths count whole visible characters after NFC. */
export const LIMITS = {
  classBoards: 10,
  schoolBoards: 10,
  students: 50,
  labelLength: 20,
  pushBodyLength: 60,
  shareTextLength: 1000,
  schoolQueryMinLength: 2,
  queryMaxLength: 100,
  noticePageSize: 20,
  noticePageMaxSize: 100,
  recentNoticeIds: 1000,
  pushWaitSeconds: 55,
  pushBatchSize: 500,
  mealRangeDays: 31,
} as const;
