import { Refusal, type RefusalCode } from '@shared/api/refusals';
import { HOUR } from '@shared/time/units';

interface HourlyLimit {
  max: number;
  refusal: RefusalCode;
}

/** The past hour's attempts with this one added, or a refusal if they are used up. */
export function countAttempt(limit: HourlyLimit, now: number, earlier: number[] = []): number[] {
  const recent = earlier.filter((at) => at > now - HOUR);
  if (recent.length >= limit.max) throw new Refusal(limit.refusal, Math.min(...recent) + HOUR);
  return [...recent, now];
}
