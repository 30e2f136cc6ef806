import { buildMe, TEST_CODE, TEST_PASSWORD } from '../fixtures';
import { problem } from '../replies';
import type { TestServer } from '../server';

export function registerAuthHandlers(server: TestServer): void {
  let password = TEST_PASSWORD;

  server
    .on('post', '/auth/login', ({ body }) =>
      body.password === password ? server.issueTokens() : problem(401, 'invalid_credentials'),
    )
    .on('post', '/auth/refresh', ({ body }) =>
      server.hasRefreshToken(body.refreshToken)
        ? server.issueTokens()
        : problem(401, 'invalid_refresh_token'),
    )
    .on('post', '/auth/accept-invite', ({ body }) =>
      body.code === TEST_CODE ? server.issueTokens() : problem(422, 'invalid_code'),
    )
    .on('post', '/auth/password-reset', () => undefined)
    .on('post', '/auth/password-reset/confirm', ({ body }) => {
      if (body.code !== TEST_CODE) return problem(422, 'invalid_code');
      password = body.password;
      return undefined;
    })
    .on('post', '/auth/logout', () => undefined)
    .on('get', '/me', () => (typeof server.me === 'string' ? problem(404, server.me) : server.me))
    .on('patch', '/me', ({ body }) => {
      if (typeof server.me === 'string') return problem(403, 'forbidden');
      server.me = { ...server.me, ...body };
      return server.me;
    })
    .on('post', '/firms', ({ body: { fullName, ...firm } }) => {
      server.me = buildMe('owner', { fullName, firm: { ...buildMe().firm, ...firm } });
      return server.me.firm;
    });
}
