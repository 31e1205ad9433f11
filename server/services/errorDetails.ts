/** Only the stack is logged, since an HTTP error carries its request's credentials. */
export const errorDetails = (error: unknown) => ({
  stack: error instanceof Error ? error.stack : String(error),
});
