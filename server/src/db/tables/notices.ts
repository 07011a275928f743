import type {
  BoardKind,
  BoardSummary,
  UnavailableReason,
} from '@notice-board/contract';

export interface NoticeTables {
  boards: {
    id: string;
    schoolId: string;
    kind: BoardKind;
    classId: string | null;
    status: BoardSummary['status'];
    reason: UnavailableReason | null;
    revision: number;
  };
  notices: {
    id: string;
    boardId: string;
    sourcePostId: string;
    title: string;
    postedAt: string;
    withdrawn: number;
  };
}
