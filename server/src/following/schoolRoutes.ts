import {
  followsClass,
  idParamsSchema,
  listOf,
  schoolBoardSchema,
  schoolClassSchema,
} from '@notice-board/contract';
import { pick } from 'es-toolkit';
import { listClasses } from '../boards/classes';
import type { Context } from '../context';
import { findSchool } from '../directory/findSchool';
import type { Api } from '../http/api';
import { withApiDeadline } from '../sites/apiDeadline';
import { extraBoardsOf } from './chosenBoards';

const CLASS_FIELDS = schoolClassSchema.keyof().options;
const BOARD_FIELDS = schoolBoardSchema.keyof().options;

/** What a parent can choose to follow at a school. */
export function schoolRoutes(api: Api, context: Context): void {
  api.get(
    '/schools/:id/classes',
    {
      schema: {
        summary: 'The classes on a school’s site',
        params: idParamsSchema,
        response: { 200: listOf(schoolClassSchema) },
      },
    },
    async ({ device, params }) => {
      const school = await findSchool(context.db, params.id);
      const rows = followsClass(school.type)
        ? await withApiDeadline(device.key, demand =>
            listClasses(context, school, demand),
          )
        : [];
      return { items: rows.map(row => pick(row, CLASS_FIELDS)) };
    },
  );

  api.get(
    '/schools/:id/boards',
    {
      schema: {
        summary:
          'The school-wide boards that a student may follow beside its class',
        params: idParamsSchema,
        response: { 200: listOf(schoolBoardSchema) },
      },
    },
    async ({ device, params }) => {
      const school = await findSchool(context.db, params.id);
      const boards = await withApiDeadline(device.key, demand =>
        extraBoardsOf(context, school, demand),
      );
      return { items: boards.map(board => pick(board, BOARD_FIELDS)) };
    },
  );
}
