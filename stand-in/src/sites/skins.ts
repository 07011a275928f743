import { escapeUTF8 } from 'entities';
import type { Post } from '../board';
import type { Skin } from '../school';

export interface RowView {
  /** Missing on a pinned row. */
  number?: number;
  link: string;
  author: string;
  date: string;
  views: number;
}

export interface PostView extends Pick<Post, 'title' | 'author' | 'body'> {
  date: string;
  views: number;
  files: string;
}

/** Texts arrive escaped. */
export interface BoardSkin {
  list(rows: RowView[]): string;
  post(post: PostView): string;
}

const NO_POSTS = '등록된 게시물이 없습니다.';

export const each = <Item>(
  items: readonly Item[],
  draw: (item: Item, index: number) => string,
): string => items.map(draw).join('');

export const link = (href: string, label: string): string =>
  `<a href="${escapeUTF8(href)}">${escapeUTF8(label)}</a>`;

export function boardTable(attributes: string, rows: string): string {
  const heading = each(
    ['번호', '제목', '작성자', '등록일', '조회'],
    label => `<th>${label}</th>`,
  );
  return `<table ${attributes}><thead><tr>${heading}</tr></thead><tbody>${rows || `<tr><td colspan="5">${NO_POSTS}</td></tr>`}</tbody></table>`;
}

/** The skins that no platform documents, which both are served in. */
export const OTHER_SKINS: Record<Exclude<Skin, 'classic'>, BoardSkin> = {
  plain: {
    list: rows =>
      `<table><tr><th>읽기권한</th><td>전체</td></tr></table>` +
      boardTable(
        '',
        each(
          rows,
          row =>
            `<tr><td>${row.number ?? '<img src="/pin.gif" alt="공지">'}</td><td>${row.link}</td><td>${row.author}</td><td>${row.date}</td><td>${row.views}</td></tr>`,
        ),
      ),
    post: post => `<table><tr><th>제목</th><td colspan="3">${post.title}</td></tr>
      <tr><th>이름</th><td>${post.author}</td><th>등록일</th><td>${post.date}</td></tr>
      <tr><td colspan="4">${post.body}</td></tr>
      <tr><th>첨부파일</th><td colspan="3">${post.files}</td></tr></table>`,
  },
  cards: {
    list: rows =>
      `<ul class="cards">${each(rows, row => `<li>${row.number ? '' : '<b>공지</b>'}<div><h4>${row.link}</h4></div><p><span>${row.author}</span> <time>${row.date}</time> <span>조회 ${row.views}</span></p></li>`) || `<li>${NO_POSTS}</li>`}</ul>`,
    post: post => `<article><h3>${post.title}</h3>
      <p><span>이름 : ${post.author}</span> <span>등록일 : ${post.date}</span> <span>조회수 : ${post.views}</span></p>
      <div><strong>첨부파일</strong> ${post.files}</div><div>${post.body}</div></article>`,
  },
};
