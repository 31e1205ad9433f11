import { Refusal } from '@shared/api/refusals';
import { MAX_BODY_BYTES } from '@shared/limits';
import { isKnownZone } from '@shared/time/zone';
import type * as z from 'zod/mini';

export function requireValid<T>(schema: z.ZodMiniType<T>, value: unknown): T {
  const parsed = schema.safeParse(value);
  if (!parsed.success) throw new Refusal('bad-request');
  return parsed.data;
}

export function requireKnownZone(timeZone: string): void {
  if (!isKnownZone(timeZone)) throw new Refusal('bad-request');
}

export function requireJson(body: Buffer = Buffer.alloc(0)): unknown {
  if (body.length > MAX_BODY_BYTES) throw new Refusal('too-large');
  try {
    return JSON.parse(body.toString());
  } catch {
    throw new Refusal('bad-request');
  }
}
