import { store } from '../../store';
import { family } from '../../store/family';
import { selectStudents } from '../../store/selectors';
import { followersOf } from '../../utils/followers';

/** Words that are muted on a board stay muted when a sibling joins it. */
export function shareMutedWords(studentId: string): void {
  const students = selectStudents(store.getState());
  for (const followers of Object.values(followersOf(students, {}))) {
    const own = followers.find(({ student }) => student.id === studentId);
    const muting = followers.find(({ board }) => board.mutedWords.length > 0);
    if (muting && own?.board.mutedWords.length === 0) {
      const { kind, mutedWords } = muting.board;
      store.dispatch(
        family.actions.alertsChanged({ studentId, kind, mutedWords }),
      );
    }
  }
}
