import { createAction } from '@reduxjs/toolkit';

/** An emptied database gives new ids to the boards and notices that release 0.1.0 stored. */
export const noticesRenamed =
  createAction<{ formerId: string; id: string; boardId: string }[]>(
    'noticesRenamed',
  );
