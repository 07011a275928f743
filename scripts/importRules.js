import boundaries from 'eslint-plugin-boundaries';

const PLUMBING = ['db', 'sites', 'http'];

/** What each folder may import, beside the contract and the folders that are open to all. */
const SERVER = {
  root: 'server/src',
  openToAll: ['util', 'html'],
  folders: {
    db: [],
    sites: [],
    http: ['db', 'sites'],
    documents: [],
    convert: ['documents', 'sites'],
    cluster: PLUMBING,
    files: PLUMBING,
    push: PLUMBING,
    directory: PLUMBING,
    menus: [...PLUMBING, 'directory'],
    meals: [...PLUMBING, 'directory', 'menus'],
    boards: [...PLUMBING, 'directory', 'menus'],
    attachments: [...PLUMBING, 'files', 'convert', 'documents', 'boards'],
    notices: [...PLUMBING, 'boards', 'documents', 'convert', 'attachments'],
    polling: [
      ...PLUMBING,
      'directory',
      'boards',
      'attachments',
      'notices',
      'push',
    ],
    following: [
      ...PLUMBING,
      'directory',
      'boards',
      'notices',
      'polling',
      'meals',
      'push',
    ],
    checkup: [...PLUMBING, 'directory', 'menus', 'boards', 'meals'],
    cli: ['*'],
  },
};

const APP = {
  root: 'app/src',
  openToAll: ['constants', 'types', 'i18n', 'utils', 'assets'],
  folders: {
    services: [],
    storage: [],
    store: ['storage'],
    sync: ['store', 'storage', 'services'],
    hooks: ['sync', 'store', 'services'],
    components: ['hooks', 'store', 'services'],
    screens: ['components', 'hooks', 'sync', 'store', 'storage', 'services'],
    navigation: ['screens', 'hooks', 'services'],
  },
};

function rulesFor({ root, openToAll, folders }) {
  const names = [...openToAll, ...Object.keys(folders)];
  return {
    files: [`${root}/*/**/*.{ts,tsx}`],
    plugins: { boundaries },
    settings: {
      'import/resolver': { node: { extensions: ['.ts', '.tsx'] } },
      'boundaries/elements': names.map(type => ({
        type,
        pattern: `${root}/${type}`,
      })),
    },
    rules: {
      'boundaries/dependencies': [
        'error',
        {
          default: 'disallow',
          policies: names.map(type => ({
            from: { element: { type } },
            allow: {
              to: {
                element: { types: [...openToAll, ...(folders[type] ?? [])] },
              },
            },
          })),
        },
      ],
      'boundaries/no-unknown-files': 'error',
    },
  };
}

export const importRules = [SERVER, APP].map(rulesFor);
