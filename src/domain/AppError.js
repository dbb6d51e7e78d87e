/**
 * An expected failure. The user sees the string `errors.<code>`, interpolated
 * with `params`; `message` is for developers.
 */
export class AppError extends Error {
  constructor(code, message, params = {}) {
    super(message);
    this.name = 'AppError';
    this.code = code;
    this.params = params;
  }
}
