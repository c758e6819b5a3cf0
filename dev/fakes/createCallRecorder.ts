/** What every fake offers a test: the calls so far, and faults to inject. */
export interface CallControl<Call, Failure> {
  /** In call order, including calls that failed or are suspended. */
  calls: Call[];
  /** Makes calls fail until it is called with null. */
  setFailure(failure: Failure | null): void;
  /** Makes calls hang until `resumeCalls`. */
  suspendCalls(): void;
  resumeCalls(): void;
}

export function createCallRecorder<Call, Failure>() {
  let failure: Failure | null = null;
  let isSuspended = false;
  const resumeCallbacks: (() => void)[] = [];

  const control: CallControl<Call, Failure> = {
    calls: [],
    setFailure(nextFailure) {
      failure = nextFailure;
    },
    suspendCalls() {
      isSuspended = true;
    },
    resumeCalls() {
      isSuspended = false;
      resumeCallbacks.splice(0).forEach((resume) => resume());
    },
  };

  /** Waits while calls are suspended, then resolves to the failure that applies. */
  async function recordCall(call: Call): Promise<Failure | null> {
    control.calls.push(call);
    if (isSuspended) await new Promise<void>((resume) => resumeCallbacks.push(resume));
    return failure;
  }

  /** `recordCall` for a service whose methods reject on failure. */
  async function recordCallOrThrow(call: Call): Promise<void> {
    const error = await recordCall(call);
    if (error) throw error;
  }

  return { control, recordCall, recordCallOrThrow };
}
