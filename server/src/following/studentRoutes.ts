import {
  homeSchema,
  idParamsSchema,
  newStudentSchema,
  studentEditSchema,
  studentSchema,
  subscriptionEditSchema,
  subscriptionSchema,
  timelineQuerySchema,
  timelineSchema,
  type NewStudent,
  type Student,
} from '@notice-board/contract';
import type { Context } from '../context';
import type { Api } from '../http/api';
import { ApiError } from '../http/errors';
import { readTimeline } from '../notices/timeline';
import { changeFollowing } from './changeFollowing';
import { createHomeReader } from './home';
import { saveStudent } from './saveStudent';
import { setAlertChoice } from './subscriptions';

function withId<Item extends { id: string }>(items: Item[], id: string): Item {
  const item = items.find(candidate => candidate.id === id);
  if (!item) {
    throw new ApiError('not_found');
  }
  return item;
}

export function studentRoutes(api: Api, context: Context): void {
  const readHome = createHomeReader(context);
  const save = async (
    deviceKey: number,
    student: NewStudent,
    mustExist: boolean,
  ): Promise<Student> => {
    await saveStudent(context, deviceKey, student, { mustExist });
    return withId((await readHome(deviceKey)).items, student.id);
  };

  api.get(
    '/students',
    {
      schema: {
        summary: 'All that Home shows',
        response: { 200: homeSchema },
      },
    },
    ({ device }) => readHome(device.key),
  );

  api.get(
    '/timeline',
    {
      schema: {
        summary: 'The notices of all the device’s students, newest first',
        querystring: timelineQuerySchema,
        response: { 200: timelineSchema },
      },
    },
    ({ device, query }) => readTimeline(context, device.key, query),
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
        summary: 'Switch a board’s push on or off, or set its muted words',
        params: idParamsSchema,
        body: subscriptionEditSchema,
        response: { 200: subscriptionSchema },
      },
    },
    async ({ device, params, body }) => {
      await setAlertChoice(context, device.key, params.id, body);
      return withId(
        (await readHome(device.key)).items.flatMap(
          student => student.subscriptions,
        ),
        params.id,
      );
    },
  );
}
