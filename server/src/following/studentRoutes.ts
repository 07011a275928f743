import {
  followsClass,
  idParamsSchema,
  listOf,
  newStudentSchema,
  schoolClassSchema,
  studentEditSchema,
  studentSchema,
  subscriptionEditSchema,
  subscriptionSchema,
  type NewStudent,
  type Student,
} from '@notice-board/contract';
import { pick } from 'es-toolkit';
import type { Context } from '../context';
import { findSchool } from '../directory/findSchool';
import type { Api } from '../http/api';
import { ApiError } from '../http/errors';
import { Classes } from '../boards/classes';
import { withApiDeadline } from '../sites/apiDeadline';
import { changeFollowing } from './changeFollowing';
import { createHomeReader } from './home';
import { StudentSaver } from './saveStudent';

const CLASS_FIELDS = schoolClassSchema.keyof().options;

function withId<Item extends { id: string }>(items: Item[], id: string): Item {
  const item = items.find(candidate => candidate.id === id);
  if (!item) {
    throw new ApiError('not_found');
  }
  return item;
}

export function studentRoutes(api: Api, context: Context): void {
  const { db, signals } = context;
  const classes = new Classes(context);
  const saver = new StudentSaver(context, classes);
  const readHome = createHomeReader(context);
  const save = async (
    deviceKey: number,
    student: NewStudent,
    mustExist: boolean,
  ): Promise<Student> => {
    await saver.save(deviceKey, student, { mustExist });
    return withId(await readHome(deviceKey), student.id);
  };

  api.get(
    '/schools/:id/classes',
    {
      schema: {
        summary: 'The classes on a school’s site',
        params: idParamsSchema,
        response: { 200: listOf(schoolClassSchema) },
      },
    },
    async ({ params }) => {
      const school = await findSchool(db, params.id);
      const rows = followsClass(school.type)
        ? await withApiDeadline(classes.list(school))
        : [];
      return {
        items: rows.map(row => pick(row, CLASS_FIELDS)),
      };
    },
  );

  api.get(
    '/students',
    {
      schema: {
        summary: 'All that Home shows',
        response: { 200: listOf(studentSchema) },
      },
    },
    async ({ device }) => ({ items: await readHome(device.key) }),
  );

  api.post(
    '/students',
    {
      schema: {
        summary: 'Add a student',
        body: newStudentSchema,
        response: { 201: studentSchema },
      },
    },
    async ({ device, body }, reply) =>
      reply.status(201).send(await save(device.key, body, false)),
  );

  api.put(
    '/students/:id',
    {
      schema: {
        summary: 'Edit a student',
        params: idParamsSchema,
        body: studentEditSchema,
        response: { 200: studentSchema },
      },
    },
    ({ device, params, body }) =>
      save(device.key, { ...body, id: params.id }, true),
  );

  api.delete(
    '/students/:id',
    {
      schema: {
        summary: 'Delete a student, with its subscriptions and held pushes',
        params: idParamsSchema,
      },
    },
    async ({ device, params }, reply) => {
      await changeFollowing(
        context,
        { deviceKey: device.key, studentId: params.id },
        trx =>
          trx
            .deleteFrom('students')
            .where('deviceKey', '=', device.key)
            .where('id', '=', params.id)
            .returning('id')
            .executeTakeFirstOrThrow(
              () => new ApiError('not_found', 'student'),
            ),
      );
      return reply.status(204).send();
    },
  );

  api.patch(
    '/subscriptions/:id',
    {
      schema: {
        summary: 'Switch a board’s push on or off',
        params: idParamsSchema,
        body: subscriptionEditSchema,
        response: { 200: subscriptionSchema },
      },
    },
    async ({ device, params, body }) => {
      await db
        .updateTable('subscriptions')
        .set({ pushEnabled: Number(body.pushEnabled) })
        .where('deviceKey', '=', device.key)
        .where('id', '=', params.id)
        .execute();
      signals.send('pushesChanged', [device.key]);
      return withId(
        (await readHome(device.key)).flatMap(student => student.subscriptions),
        params.id,
      );
    },
  );
}
