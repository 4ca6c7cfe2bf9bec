import type {z} from 'zod';
import type {Permission} from '../permissions';

/**
 * Who may call a route: anyone, any signed-in user, anyone who is or once was
 * a member of the venue, or an active member whose role has the permission.
 */
export type Access = 'public' | 'user' | 'pastOrPresentMember' | Permission;

export type Route = {
  method: 'GET' | 'POST' | 'PUT' | 'PATCH' | 'DELETE';
  path: string;
  summary: string;
  access: Access;
  params?: z.ZodType;
  query?: z.ZodType;
  body?: z.ZodType;
  /** Left out only by routes that stream a file. */
  response?: z.ZodType;
};

export const route = <const R extends Route>(definition: R) => definition;

type Part = 'params' | 'query' | 'body';

/** What a caller sends. */
export type RouteInput<R extends Route> = {
  [P in Part & keyof R]: z.input<R[P]>;
};

/** What the server has once it has checked the input. */
export type ParsedInput<R extends Route> = {
  [P in Part & keyof R]: z.output<R[P]>;
};

export type RouteOutput<R extends Route> = R extends {response: infer Schema}
  ? z.output<Schema>
  : unknown;
