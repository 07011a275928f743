export const DATE_LABELS =
  '등록일시|등록일자|등록일|작성일시|작성일자|작성일|게시일자|게시일|날짜';
export const AUTHOR_LABELS = '작성자|등록자|글쓴이|이름';
export const FACT_LABELS = `${DATE_LABELS}|${AUTHOR_LABELS}|조회수|조회|수정일|추천수`;

/** Matches a text that is only one of the labels. */
export function onlyLabel(labels: string): RegExp {
  return new RegExp(`^(?:${labels}) ?:?$`);
}

export const TITLE_LABEL = onlyLabel('(?:글 ?)?제 ?목');
export const DATE_LABEL = onlyLabel(DATE_LABELS);

/** The parts of a page that surround its content. */
export const SURROUNDINGS = ['nav', 'aside', 'footer'];
