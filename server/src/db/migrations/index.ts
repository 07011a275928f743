import type { Migration } from 'kysely';
import * as directory from './001-directory';
import * as notices from './002-notices';
import * as pictures from './003-pictures';
import * as following from './004-following';
import * as push from './005-push';
import * as meals from './006-meals';
import * as cluster from './007-cluster';
import * as plainNames from './008-plain-names';
import * as boardState from './009-board-state';
import * as attachments from './010-attachments';
import * as siteMenus from './011-site-menus';
import * as choices from './012-choices';
import * as overrides from './013-overrides';
import * as checkups from './014-checkups';
import * as sketches from './015-sketches';

/** A released migration never changes: add another. */
export const MIGRATIONS: Record<string, Migration> = {
  '001-directory': directory,
  '002-notices': notices,
  '003-pictures': pictures,
  '004-following': following,
  '005-push': push,
  '006-meals': meals,
  '007-cluster': cluster,
  '008-plain-names': plainNames,
  '009-board-state': boardState,
  '010-attachments': attachments,
  '011-site-menus': siteMenus,
  '012-choices': choices,
  '013-overrides': overrides,
  '014-checkups': checkups,
  '015-sketches': sketches,
};
