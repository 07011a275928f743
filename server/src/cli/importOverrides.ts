import { lookAgainAt } from '../boards/lookAgain';
import { importOverrides } from '../directory/importOverrides';
import type { Settings } from '../settings';
import { withContext } from './openContext';
import { readCsvFile } from './readCsvFile';

export async function importOverridesFile(
  file: string,
  settings: Settings,
): Promise<string> {
  const bytes = await readCsvFile(file);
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
