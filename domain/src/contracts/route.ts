import type * as z from 'zod';

/**
 * Who may call a route.
 * - `public`: anyone; the session is not read.
 * - `anyone`: a visitor or a user, told apart.
 * - `user`: anyone signed in.
 * - `member`, `owner`: linked to the account that the request's `customerNo` names.
 */
export type Access = 'public' | 'anyone' | 'user' | 'member' | 'owner';

/** One HTTP route, declared once. The server mounts it, and the app calls it. */
export interface Contract {
  method: 'GET' | 'POST' | 'PATCH' | 'DELETE';
  path: string;
  summary: string;
  access: Access;
  params?: z.ZodObject;
  query?: z.ZodObject;
  body?: z.ZodType;
  /** Left out where the answer is a file. */
  response?: z.ZodType;
}

export const contract = <const C extends Contract>(definition: C): C => definition;

type Part<C, Name extends string> =
  C extends Record<Name, infer Schema extends z.ZodType> ? Record<Name, z.output<Schema>> : unknown;

export type RequestOf<C extends Contract> = Part<C, 'params'> & Part<C, 'query'> & Part<C, 'body'>;

export type ResponseOf<C extends Contract> = C extends { response: infer Schema extends z.ZodType }
  ? z.output<Schema>
  : never;
