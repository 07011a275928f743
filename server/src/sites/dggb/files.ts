import { fieldOf } from '../pages/page';
import { scriptsIn, STRING, valueOf } from '../pages/scripts';
import type { PostFiles, ScriptedFile } from '../platform';

const DOWNLOAD = '/dggb/board/boardFile/downFile.do';
const ASSIGNMENT = new RegExp(
  String.raw`serverFileObj(?:\[['"]|\.)(name|atchFileId|fileSn)(?:['"]\])?\s*=(?!=)\s*((?:${STRING}|\d+)(?=[ \t]*(?:[;\r\n]|$)))?`,
  'g',
);

export const files: PostFiles = {
  paths: [DOWNLOAD],
  download: /\/boardFile\/downFile\.do/,

  inScripts(post) {
    const described: Map<string, string | undefined>[] = [];
    for (const [, key = '', value] of scriptsIn(post.root).matchAll(
      ASSIGNMENT,
    )) {
      if (described.at(-1)?.has(key) !== false) {
        described.push(new Map());
      }
      described.at(-1)?.set(key, value && valueOf(value));
    }
    const found = described.map((file): ScriptedFile => {
      const { name, atchFileId, fileSn } = Object.fromEntries(file);
      return {
        name,
        url:
          atchFileId && fileSn
            ? new URL(
                `${DOWNLOAD}?${new URLSearchParams({ atchFileId, fileSn })}`,
                post.url,
              )
            : undefined,
      };
    });
    return Number(fieldOf(post, 'fileListCnt')) > found.length
      ? [...found, {}]
      : found;
  },
};
