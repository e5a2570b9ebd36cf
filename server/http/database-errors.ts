const violations = { unique: '23505', foreignKey: '23503' } as const;

/** Network errors; then Postgres's lost connection, deadlock, lack of resources and shutdown. */
const passingCodes = /^(E[A-Z_]{3,}$|08|40|53|57P)/;
/** The driver's own errors have no code. */
const passingMessages = /^(Connection terminated|timeout exceeded|Client (has|was) .*queryable)/;

/** Drizzle wraps the driver's error. */
function driverError(error: unknown): { code?: unknown; message?: string } {
  if (!(error instanceof Error)) return {};
  return error.cause ? driverError(error.cause) : error;
}

export function violates(error: unknown, constraint: keyof typeof violations): boolean {
  return driverError(error).code === violations[constraint];
}

/** Whether the same request may well succeed a moment later. */
export function isPassing(error: unknown): boolean {
  const { code, message = '' } = driverError(error);
  return typeof code === 'string' ? passingCodes.test(code) : passingMessages.test(message);
}
