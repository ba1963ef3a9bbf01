/** An expected failure. The message is technical; screens map the code to the operator's words. */
export class CodedError<TCode extends string> extends Error {
  constructor(
    readonly code: TCode,
    message: string,
    options?: ErrorOptions,
  ) {
    super(message, options);
  }
}
