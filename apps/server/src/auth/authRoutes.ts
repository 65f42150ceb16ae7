import { hash, verify } from '@node-rs/argon2';
import { textSchema, timestampOf, type User } from '@notebook/model';
import Joi from 'joi';
import { randomUUID } from 'node:crypto';
import type { Context } from '../Context';
import { isUniqueViolation } from '../db';
import { ApiError, type Api } from '../http';
import type { AuthTables } from './AuthTables';
import { startSession } from './sessions';

const credentials = Joi.object<{ email: string; password: string; displayName: string }>({
  email: Joi.string().trim().lowercase().email({ tlds: false }).required(),
  password: Joi.string().min(8).max(200).required(),
  displayName: textSchema(80).trim().allow('').default(''),
});

export function authRoutes(api: Api, context: Context): void {
  const { db, clock } = context;
  const options = { config: { public: true }, schema: { body: credentials } };

  api.post('/auth/sign-up', options, async ({ body }) => {
    const row = {
      id: randomUUID(),
      email: body.email,
      password_hash: await hash(body.password),
      display_name: body.displayName,
      created_at: timestampOf(clock.now()),
    };
    try {
      await db.insertInto('users').values(row).execute();
    } catch (error) {
      if (!isUniqueViolation(error)) throw error;
      throw new ApiError(409, 'email-in-use', 'That email is already in use');
    }
    return { token: await startSession(db, row.id, clock.now()), user: userOf(row) };
  });

  api.post('/auth/sign-in', options, async ({ body }) => {
    const row = await db
      .selectFrom('users')
      .selectAll()
      .where('email', '=', body.email)
      .executeTakeFirst();
    if (!row?.password_hash || !(await verify(row.password_hash, body.password))) {
      throw new ApiError(401, 'wrong-credentials', 'Wrong email or password');
    }
    return { token: await startSession(db, row.id, clock.now()), user: userOf(row) };
  });
}

function userOf(row: AuthTables['users']): User {
  const { id, email, display_name: displayName, created_at: createdAt } = row;
  return { id, email, displayName, providers: ['password'], createdAt };
}
