import express, { Router, type Request } from 'express';
import { z } from 'zod';

import type { components } from '@/api/generated';

import type { Account, AccountStore } from '../accountStore';
import { HttpError } from '../errors';
import { renderAccountPage, renderSignInPage, type Language } from './pages';

type Schemas = components['schemas'];

const authorizationSchema = z.object({
  redirect_uri: z.string(),
  state: z.string().min(1),
  code_challenge: z.string().regex(/^[\w-]{43}$/),
  code_challenge_method: z.literal('S256'),
});

const signInFormSchema = z.object({ email: z.string(), password: z.string() });

const tokenRequestSchema = z.object({
  code: z.string(),
  codeVerifier: z.string().regex(/^[\w.~-]{43,128}$/),
}) satisfies z.ZodType<Schemas['TokenRequest']>;

const refreshRequestSchema = z.object({
  refreshToken: z.string(),
}) satisfies z.ZodType<Schemas['RefreshTokenRequest']>;

export function createAuthRouter(
  accounts: AccountStore,
  allowedRedirectUris: string[],
): Router {
  function parseAuthorization(request: Request) {
    const { data, error } = authorizationSchema.safeParse(request.query);
    if (error) {
      throw new HttpError(400, z.prettifyError(error));
    }
    if (!allowedRedirectUris.includes(data.redirect_uri)) {
      throw new HttpError(
        400,
        `redirect_uri must be one of ${allowedRedirectUris.join(', ')}`,
      );
    }
    return data;
  }

  return Router()
    .get('/auth/start', (request, response) => {
      parseAuthorization(request);
      response.send(renderSignInPage(getLanguage(request)));
    })
    .post('/auth/start', express.urlencoded(), (request, response) => {
      const authorization = parseAuthorization(request);
      const { email, password } = signInFormSchema.parse(request.body);
      const account = accounts.findAccountByPassword(email, password);
      if (!account) {
        response.status(422).send(renderSignInPage(getLanguage(request), true));
        return;
      }
      const query = new URLSearchParams({
        code: accounts.issueCode(account, authorization.code_challenge),
        state: authorization.state,
      });
      response.redirect(303, `${authorization.redirect_uri}?${query}`);
    })
    .post('/auth/token', (request, response) => {
      const { code, codeVerifier } = tokenRequestSchema.parse(request.body);
      response.json(accounts.redeemCode(code, codeVerifier));
    })
    .post('/auth/refresh', (request, response) => {
      const { refreshToken } = refreshRequestSchema.parse(request.body);
      response.json(accounts.rotateRefreshToken(refreshToken));
    })
    .post('/auth/revoke', (request, response) => {
      accounts.revokeSession(
        refreshRequestSchema.parse(request.body).refreshToken,
      );
      response.status(204).end();
    })
    .get('/account', (request, response) => {
      response.send(renderAccountPage(getLanguage(request)));
    });
}

export function getPaidMember(
  accounts: AccountStore,
  request: Request,
): Account {
  const [, accessToken = ''] =
    request.get('Authorization')?.match(/^Bearer (.+)$/) ?? [];
  const account = accounts.findAccountByAccessToken(accessToken);
  if (!account) {
    throw new HttpError(401, 'The Bearer token is missing, expired or revoked');
  }
  if (!account.isPaidMember) {
    throw new HttpError(403, 'A paid catalog membership is required');
  }
  return account;
}

function getLanguage(request: Request): Language {
  return request.query.lang === 'ja' ? 'ja' : 'en';
}
