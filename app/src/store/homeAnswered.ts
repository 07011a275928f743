import type { Home } from '@notice-board/contract';
import { createAction } from '@reduxjs/toolkit';

/** The server's copy of the family, which several slices learn from. */
export const homeAnswered = createAction('homeAnswered', (home: Home) => ({
  payload: { ...home, at: Date.now() },
}));
