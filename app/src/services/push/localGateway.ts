import { Handlers, type PushGateway, type PushHandler } from './gateway';

export interface LocalGateway extends PushGateway {
  token: string | null;
  fireMessage: PushHandler;
  fireOpen: PushHandler;
}

/** For tests: a fixed token, and messages fired by hand. A null token stands for denied permission. */
export function createLocalGateway(
  token: string | null = 'local-token',
): LocalGateway {
  const messages = new Handlers();
  const opens = new Handlers();
  return {
    token,
    async register() {
      return this.token;
    },
    onMessage: messages.subscribe,
    onOpen: opens.subscribe,
    fireMessage: messages.fire,
    fireOpen: opens.fire,
  };
}
