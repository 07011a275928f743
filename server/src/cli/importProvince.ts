import type { Context } from '../context';
import { importDirectory } from '../directory/importDirectory';

interface ProvinceDirectory {
  regionCode: string;
  directoryFiles(): Buffer[];
}

/** Loads the stand-in's directory the way an operator loads a real one. */
export async function importProvince(
  { db }: Pick<Context, 'db'>,
  province: ProvinceDirectory,
): Promise<void> {
  for (const file of province.directoryFiles()) {
    await importDirectory(db, file, province.regionCode);
  }
}
