/** The keys under which the phone remembers that an offer was answered. */
export const OFFERS = {
  schoolBoards: (studentId: string): string => `schoolBoards/${studentId}`,
  newYear: (studentId: string, year: number): string =>
    `newYear/${studentId}/${year}`,
};
