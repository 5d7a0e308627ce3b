/** Socket and DNS errors such as ECONNREFUSED and EAI_AGAIN. */
const SYSTEM_ERROR_CODE = /^E(AI_)?[A-Z]+$/;

/** Connection exception, insufficient resources, operator intervention, and read-only after a failover. */
const UNAVAILABLE_SQLSTATE = /^(08...|53...|57...|25006)$/;

/** pg gives these errors no code. */
const CONNECTION_ERROR_MESSAGE =
  /^(Connection terminated|Client has encountered a connection error|Query read timeout|timeout exceeded when trying to connect)/;

export const isDatabaseUnavailable = ({
  code = '',
  message,
}: NodeJS.ErrnoException): boolean =>
  SYSTEM_ERROR_CODE.test(code) ||
  UNAVAILABLE_SQLSTATE.test(code) ||
  CONNECTION_ERROR_MESSAGE.test(message);

/** A failure to connect to a host with several addresses has a code and an empty message. */
export const describeDatabaseError = (error: unknown): string => {
  const {message, code} = error as NodeJS.ErrnoException;
  return message || String(code);
};
