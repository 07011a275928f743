import { textOf } from '../../html/dom';
import { webUrl } from '../../html/urls';
import { callsTo, scriptsIn } from '../pages/scripts';
import type { PostFiles } from '../platform';

const DOWNLOAD = '/common/nttFileDownload.do';
const SAYS_NONE = /첨부(된)? ?파일 ?:? ?(\(?0개?\)|0개|없음|[이가] 없)/;

export const files: PostFiles = {
  paths: [DOWNLOAD, '/upload/'],
  download: /fileDown(load)?\.do/i,

  keyedAddress({ root }) {
    const [path = DOWNLOAD] =
      /(?<=['"`])\/[\w/-]{0,100}nttFileDownload\.do/.exec(scriptsIn(root)) ??
      [];
    return `${path}?fileKey=`;
  },

  /** The upload widgets write a post's files by script. */
  inScripts({ root, url }) {
    const script = scriptsIn(root);
    // A call made wholly of variables may stand in a loop over no files.
    const addsFile = (values: (string | undefined)[]): boolean =>
      values.some(Boolean) ||
      (values.includes(undefined) && !SAYS_NONE.test(textOf(root)));
    return [
      ...callsTo('fileAttachAddTxt', script).map(call => ['', ...call]),
      ...callsTo('AddUploadedFile', script),
    ]
      .filter(call => addsFile(call.slice(0, 3)))
      .map(([, name, path]) => ({ name, url: webUrl(path || undefined, url) }));
  },
};
