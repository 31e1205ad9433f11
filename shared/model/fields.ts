import * as z from 'zod/mini';
import { characterCount } from '../text';

export const intBetween = (min: number, max: number) => z.int().check(z.gte(min), z.lte(max));

export const text = (max: number, min = 0) =>
  z.string().check(
    z.minLength(min),
    z.refine((value) => value.length <= max || characterCount(value) <= max, 'Too long'),
  );

export const listOf = <T extends z.ZodMiniType>(item: T, max: number) =>
  z.array(item).check(z.maxLength(max));

const pattern = (expression: RegExp) => z.string().check(z.regex(expression));

export const uuid = z.uuid();
export const userId = pattern(/^[\w-]{1,128}$/);
/** Milliseconds since 1970 in UTC, up to the year 9999. */
export const instant = intBetween(0, 253_370_764_800_000);
export const count = z.int().check(z.gte(0));
export const clockTime = pattern(/^([01]\d|2[0-3]):[0-5]\d$/);
export const calendarDate = pattern(/^\d{4}-(0[1-9]|1[0-2])-(0[1-9]|[12]\d|3[01])$/);
export const zoneName = pattern(/^[\w+:/-]{1,64}$/);
export const weekdays = listOf(intBetween(0, 6), 7);
export const soundId = pattern(/^\w{1,40}$/);
export const currency = pattern(/^[A-Z]{3}$/);
export const sha256 = pattern(/^[0-9a-f]{64}$/);
