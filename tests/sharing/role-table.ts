import { expect } from 'vitest';
import type { TestServer } from '../support/server';
import type { Form } from './support';

type Outcome = number | string | boolean;

interface Staged<Role> {
  server: TestServer;
  tokenOf: (role: Role) => Promise<string> | string;
}

/** A row in a table of routes and roles. */
export interface RoleCase<Stage, Role> {
  route: string;
  /** Tells apart several cases of one route. */
  as?: string;
  only?: Form;
  request: (stage: Stage, role: Role) => { url: string; body?: object };
  /** What counts of a successful answer, if its status is not all. */
  read?: (text: string, stage: Stage) => Outcome;
  /** In the order of the roles. */
  expected: Outcome[];
}

/** Each role meets the server as it was staged. */
export async function tryAll<Role, Stage extends Staged<Role>>(
  it: Stage,
  roles: readonly Role[],
  { route, request, read }: Omit<RoleCase<Stage, Role>, 'expected'>,
): Promise<Outcome[]> {
  const restore = await it.server.backUp();
  const outcomes: Outcome[] = [];
  for (const role of roles) {
    const { statusCode, body } = await it.server.app.inject({
      method: route.split(' ')[0] as 'GET',
      headers: { authorization: `Bearer ${await it.tokenOf(role)}` },
      ...request(it, role),
    });
    outcomes.push(read && statusCode === 200 ? read(body, it) : statusCode);
    await restore();
  }
  return outcomes;
}

export async function checkTable<Role, Stage extends Staged<Role>>(
  it: Stage,
  roles: readonly Role[],
  cases: RoleCase<Stage, Role>[],
  form: Form,
): Promise<void> {
  for (const { expected, only = form, ...tried } of cases) {
    if (only === form)
      expect
        .soft(await tryAll(it, roles, tried), `${tried.route} ${tried.as ?? ''}`)
        .toEqual(expected);
  }
}
