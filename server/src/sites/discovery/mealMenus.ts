import { uniq } from 'es-toolkit';
import { asSourceError, SourceError } from '../errors';
import { isPassing } from '../pages/refusal';
import type { SiteHome } from '../platform';
import { menuAddresses } from './menus';

const MEAL_PAGE_LABEL = /^오늘의식단$/;
/** Best first. All but the first may also be an ordinary board, as 급식소식 is. */
const MENU_LABELS = [
  MEAL_PAGE_LABEL,
  /식단|(오늘의|이달의|월간|주간)급식|급식일정/,
  /^(학교)?급식(안내|정보|메뉴|표)?$/,
  /급식/,
];
const MOST_MENUS = 4;

function menusLabelled(home: SiteHome, labels: RegExp[]): string[] {
  return uniq(
    labels
      .flatMap(label => menuAddresses(home, home.page, label))
      .flatMap(
        address => home.platform.boardAt(new URL(address))?.locator ?? [],
      ),
  );
}

/** The menu that needs no request to be known for the meal page. */
export function certainMealMenu(home: SiteHome): string | undefined {
  const [menu, other] = menusLabelled(home, [MEAL_PAGE_LABEL]);
  return other ? undefined : menu;
}

/** Tries the likeliest menus until `locate` finds meals behind one, and gives its locator. */
export async function findMealMenu(
  home: SiteHome,
  locate: (menu: string) => Promise<string>,
): Promise<string> {
  let refusal: SourceError | undefined;
  for (const menu of menusLabelled(home, MENU_LABELS).slice(0, MOST_MENUS)) {
    const found = await locate(menu).catch(asSourceError);
    if (!(found instanceof SourceError)) {
      return found;
    }
    if (isPassing(found)) {
      throw found;
    }
    refusal ??= found;
  }
  throw (
    refusal ??
    new SourceError('notUnderstood', `Found no meal menu at ${home.page.url}.`)
  );
}
