/** The database cannot be opened for a reason that the user can put right. */
export class DatabaseUnavailableError extends Error {
  constructor(readonly reason: 'otherTab' | 'newerData' | 'insecurePage') {
    super(`Database unavailable: ${reason}`);
  }
}
