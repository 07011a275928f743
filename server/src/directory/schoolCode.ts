/** A spreadsheet may have formatted the code as a number. */
export function normalizeSchoolCode(cell: string): string {
  return cell
    .replace(/^(\d)[.,](\d{6})E\+?0?6$/i, '$1$2')
    .replace(/[.,]0{1,2}$/, '')
    .replace(/[,.' ](?=\d{3})/g, '')
    .toUpperCase();
}
