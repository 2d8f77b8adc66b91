import {
  commonRefusals,
  say,
  type RefusalBody,
  type RefusalKind,
  type Wording,
  type WordingValues,
} from '@attendance/contract';
import type { Language } from '@attendance/rules';

/** Thrown to refuse a call. Inside a transaction it also undoes the transaction's writes. */
export class Refusal extends Error {
  constructor(
    readonly kind: RefusalKind,
    readonly values: WordingValues = {},
    /** Further fields of the body, such as `field` or a list of errors. */
    readonly extra: Record<string, unknown> = {},
  ) {
    super(say(kind.wording, 'en', values));
  }

  bodyIn(language: Language): RefusalBody {
    const { code, detail, wording } = this.kind;
    const message = say(wording, language, this.values);
    return { code, message, detail, ...this.extra };
  }
}

export function invalid(field: string, [en, id]: Wording): Refusal {
  const prefix = field && `${field}: `;
  const reason: Wording = [prefix + en, prefix + id];
  return new Refusal(
    commonRefusals.invalid,
    { reason },
    field ? { field } : {},
  );
}

export function conflict(reason: Wording, field?: string): Refusal {
  return new Refusal(commonRefusals.conflict, { reason }, { field });
}

export function forbidden(): Refusal {
  return new Refusal(commonRefusals.forbidden);
}

export function tooLarge(limit: string | Wording): Refusal {
  return new Refusal(commonRefusals.too_large, { limit });
}

/** The value, or a 404. */
export function orNotFound<Value>(value: Value | null | undefined): Value {
  if (value == null) throw new Refusal(commonRefusals.not_found);
  return value;
}
