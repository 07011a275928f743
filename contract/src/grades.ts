// 3학년, 1~2학년, 5·6학년 or 1학년~3학년. 2026학년도 is none.
const GRADE_LIST =
  /(?<!\d)[1-6](?:\s*(?:학년)?\s*[~∼〜～,·ㆍ‧•./-]\s*[1-6])*\s*학년(?!도)/g;
const RANGE = /(\d)[^\d~∼〜～-]*[~∼〜～-]\s*(?=(\d))/g;

function names(list: string, grade: number): boolean {
  return (
    list.includes(String(grade)) ||
    [...list.matchAll(RANGE)].some(
      ([, from, to]) => Number(from) < grade && grade < Number(to),
    )
  );
}

/** A title that names no grade is for all. So is every title, when the grade is not known. */
export function isForGrade(title: string, grade: number | null): boolean {
  if (grade === null) {
    return true;
  }
  const lists = title.match(GRADE_LIST);
  return (
    !lists ||
    /전\s*학년|제외/.test(title) ||
    lists.some(list => names(list, grade))
  );
}
