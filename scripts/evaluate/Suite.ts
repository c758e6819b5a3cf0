export interface Check {
  metric: string;
  isCorrect: boolean;
  /** Printed when the check fails. */
  detail: string;
}

export interface CaseResult {
  /** The app's answer, which `--json` prints. */
  answer: { id: string } & Record<string, unknown>;
  /** Empty for a case without expected values. */
  checks: Check[];
  /** Measurements that are printed beside the score. */
  note?: string;
}

export interface Suite {
  evaluateCases(path: string): CaseResult[] | Promise<CaseResult[]>;
}
