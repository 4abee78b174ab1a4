import type { ErrorCode, Rule } from '@light-timer/protocol';

/** A request that the switch turns down. The message is fit to show a person. */
export class Refusal extends Error {
  readonly code: ErrorCode;
  /** With a conflict: the rule as the switch holds it, or null if it is gone. */
  readonly rule: Rule | null | undefined;

  constructor(code: ErrorCode, message: string, rule?: Rule | null) {
    super(message);
    this.code = code;
    this.rule = rule;
  }
}

export function codeOf(error: unknown): string | undefined {
  return (error as NodeJS.ErrnoException).code;
}

export function messageOf(error: unknown): string {
  return (error as Error).message;
}
