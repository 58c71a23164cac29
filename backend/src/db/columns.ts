import { bigint, timestamp, uuid } from 'drizzle-orm/pg-core';

export const randomId = () => uuid().primaryKey().defaultRandom();
export const serialId = () => bigint({ mode: 'number' }).primaryKey().generatedAlwaysAsIdentity();
export const paise = () => bigint({ mode: 'number' });
/** It has no default: services stamp rows from the clock that they are handed. */
export const instant = () => timestamp({ withTimezone: true });
