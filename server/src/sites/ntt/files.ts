import { webUrl } from '../../html/urls';
import { callsTo, scriptsIn } from '../pages/scripts';
import type { PostFiles } from '../platform';

const DOWNLOAD = '/common/nttFileDownload.do';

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
    return [
      ...callsTo('fileAttachAddTxt', script).map(call => ['', ...call]),
      ...callsTo('AddUploadedFile', script),
    ]
      .filter(call => call.slice(0, 3).some(Boolean))
      .map(([, name, path]) => ({ name, url: webUrl(path || undefined, url) }));
  },
};
