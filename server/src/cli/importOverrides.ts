import { lookAgainAt } from '../boards/lookAgain';
import { importOverrides } from '../directory/importOverrides';
import type { Settings } from '../settings';
import { withContext } from './openContext';
import { MOST_CSV_BYTES, readGivenFile } from './readGivenFile';

export async function importOverridesFile(
  file: string,
  settings: Settings,
): Promise<string> {
  const bytes = await readGivenFile(file, MOST_CSV_BYTES);
  return withContext(settings, async context => {
    const { count, changedSchoolIds } = await importOverrides(
      context.db,
      bytes,
    );
    for (const schoolId of changedSchoolIds) {
      await lookAgainAt(context, schoolId);
    }
    return `Overrides in force: ${count}. Schools changed: ${changedSchoolIds.length}.`;
  });
}
