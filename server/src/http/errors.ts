import {
  LIMITS,
  type ErrorBody,
  type ErrorCode,
  type Locale,
  type UnavailableReason,
} from '@notice-board/contract';

const CATALOGUE: Record<
  ErrorCode,
  Record<Locale, string> & { status: number }
> = {
  invalid_request: {
    status: 400,
    ko: '요청이 올바르지 않아요.',
    en: 'The request is not valid.',
  },
  unknown_device: {
    status: 401,
    ko: '등록되지 않은 기기예요.',
    en: 'This device is not registered.',
  },
  not_found: { status: 404, ko: '찾을 수 없어요.', en: 'Not found.' },
  class_board_limit: {
    status: 409,
    ko: `알림장은 최대 ${LIMITS.classBoards}개까지 등록할 수 있어요.`,
    en: `Up to ${LIMITS.classBoards} class notice boards.`,
  },
  school_board_limit: {
    status: 409,
    ko: `학교 공지 게시판은 최대 ${LIMITS.schoolBoards}개까지 등록할 수 있어요.`,
    en: `Up to ${LIMITS.schoolBoards} school announcement boards.`,
  },
  student_limit: {
    status: 409,
    ko: `학생은 최대 ${LIMITS.students}명까지 등록할 수 있어요.`,
    en: `Up to ${LIMITS.students} students.`,
  },
  duplicate_student: {
    status: 409,
    ko: '이미 등록한 학생이에요.',
    en: 'This student is already added.',
  },
  too_large: {
    status: 413,
    ko: '요청이 너무 커요.',
    en: 'The request is too large.',
  },
  source_unavailable: {
    status: 424,
    ko: '학교 홈페이지를 읽을 수 없어요.',
    en: 'The school’s site cannot be read.',
  },
  rate_limited: {
    status: 429,
    ko: '요청이 너무 많아요. 잠시 후 다시 시도해 주세요.',
    en: 'Too many requests. Try again shortly.',
  },
  queued: {
    status: 429,
    ko: '이용하는 분이 많아 차례를 기다리고 있어요.',
    en: 'Many parents are asking at once. Yours is in line.',
  },
  internal: {
    status: 500,
    ko: '서버에 문제가 생겼어요. 잠시 후 다시 시도해 주세요.',
    en: 'Something went wrong on the server. Try again shortly.',
  },
  busy: {
    status: 503,
    ko: '지금은 서버를 이용할 수 없어요. 잠시 후 다시 시도해 주세요.',
    en: 'The server is not available right now. Try again shortly.',
  },
};

interface Particulars {
  /** Where HTTP has a more exact status than the code's usual one. */
  status?: number;
  reason?: UnavailableReason;
  retryAfterSeconds?: number;
}

/** A refusal that the caller is told of. `detail` names the field or limit at fault. */
export class ApiError extends Error {
  constructor(
    readonly code: ErrorCode,
    readonly detail?: string,
    readonly particulars: Particulars = {},
  ) {
    super(detail ? `${code}: ${detail}` : code);
  }

  get status(): number {
    return this.particulars.status ?? CATALOGUE[this.code].status;
  }

  toBody(locale: Locale): ErrorBody {
    const sentence = CATALOGUE[this.code][locale];
    return {
      code: this.code,
      message: this.detail ? `${sentence} (${this.detail})` : sentence,
      reason: this.particulars.reason,
    };
  }
}

/** The first of the rows, or a 404. */
export function firstFound<Row>([row]: Row[], what?: string): Row {
  if (!row) {
    throw new ApiError('not_found', what);
  }
  return row;
}
