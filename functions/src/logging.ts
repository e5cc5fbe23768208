export type Logger = Record<'warn' | 'error', (message: string, details: object) => void>;

interface ErrorSummary {
  errorType: string;
  code?: unknown;
  status?: unknown;
  stackFrames?: string[];
}

/** Omits the message: a library's or a remote server's can quote a token, a URL or a request. */
export function summarizeError(error: unknown): ErrorSummary {
  const { name, code, status, stack }: Record<string, unknown> = Object(error);
  return {
    errorType: typeof name === 'string' && name !== 'Error' ? name : Object(error).constructor.name,
    code,
    status,
    stackFrames: String(stack).match(/(?<=^ {4}at ).+/gm) ?? [],
  };
}
