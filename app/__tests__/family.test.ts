import { waitFor } from '@testing-library/react-native';
import { store } from '../src/store';
import { backend, IN_BACKGROUND } from '../src/sync/backend';
import { eraseEverything } from '../src/sync/eraseEverything';
import { freshInstall } from './support/openApp';
import { STUDENT } from './support/standInApi';

const { students, saveStudent, deleteStudent } = backend.endpoints;
const refresh = () =>
  store.dispatch(students.initiate(undefined, IN_BACKGROUND));
const labels = () => store.getState().family.students.map(({ label }) => label);

let api;

/** Holds back the call's next answer. Gives the way to let it through. */
function holdAnswer(call) {
  const usual = api.pages[call];
  const held = {};
  api.pages[call] = body => {
    api.pages[call] = usual;
    const answer = usual(body);
    return new Promise(resolve => (held.release = () => resolve(answer)));
  };
  return waitFor(() => expect(held.release).toBeDefined()).then(() => held);
}

beforeEach(async () => {
  api = await freshInstall();
  const without = id => api.students.filter(student => student.id !== id);
  api.students = [STUDENT, { ...STUDENT, id: 's2', label: '서연' }];
  api.pages = {
    'GET /students': () => ({ items: api.students }),
    'POST /students': body => {
      api.students = [...without(body.id), { ...STUDENT, ...body }];
      return api.students.at(-1);
    },
    'DELETE /students/s2': () => (api.students = without('s2')),
    'DELETE /devices/me': () => (api.students = []),
  };
  await refresh();
});

test('a slow answer does not bring the students back after Delete my data', async () => {
  const holding = holdAnswer('GET /students');
  const refreshed = refresh();
  const { release } = await holding;
  await eraseEverything();
  release();
  await refreshed;
  await refresh();
  expect([labels(), api.students]).toEqual([[], []]);
});

test('a student who is deleted during a restore stays deleted', async () => {
  Object.assign(api, { students: [], faults: { 'GET /students': [401] } });
  const holding = holdAnswer('POST /students');
  const refreshed = refresh();
  const { release } = await holding;
  const deleted = store.dispatch(deleteStudent.initiate('s2'));
  await new Promise(setImmediate);
  release();
  await Promise.all([refreshed, deleted]);
  await refresh();
  expect(labels()).toEqual(['민준']);
});

test('an edit that finds the device forgotten is saved, and not overwritten by the restore', async () => {
  api.students = [];
  api.faults = { 'PUT /students/s1': [401, 404] };
  await store
    .dispatch(saveStudent.initiate({ id: 's1', label: '첫째', schoolId: 'e1' }))
    .unwrap();
  await refresh();
  expect(labels()).toEqual(['첫째', '서연']);
});
