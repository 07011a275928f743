import type { School } from '../school';
import type { Reply, SiteRequest } from './pages';

const forwardTo = (expression: string): Reply => ({
  whole: `<script>location.href=${expression};</script>`,
});

type Entrance = (school: School, home: string, request: SiteRequest) => Reply;

/** How the address in the directory leads on to the home page. */
export const ENTRANCES = {
  script: (_school, home) => forwardTo(`"${home}"`),
  computed: ({ site }) => ({
    whole: `<script>var id = "${site}"; location.href = "/" + id + "/main.do";</script>`,
  }),
  cookie: ({ site }, home, { cookie }) =>
    cookie.includes('checked=1')
      ? forwardTo(`"${home}"`)
      : { ...forwardTo(`"/${site}"`), setCookie: 'checked=1; Path=/' },
  singleSignOn: ({ site }, _home, { url }) =>
    url.pathname.includes('/sso/')
      ? {
          whole: `<form method="post" action="/sso/check"></form><script>document.forms[0].submit();</script>`,
        }
      : forwardTo(`"/${site}/sso/index.do"`),
} satisfies Record<string, Entrance>;
