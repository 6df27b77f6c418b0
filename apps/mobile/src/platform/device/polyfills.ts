// ky calls AbortSignal.throwIfAborted. Remove this when React Native provides it; 0.86 does not.
const signalPrototype: Partial<AbortSignal> = AbortSignal.prototype;
signalPrototype.throwIfAborted ??= function throwIfAborted(this: AbortSignal): void {
  if (this.aborted) throw this.reason ?? new Error('The operation was aborted');
};

export {};
