/** The signed-in device behind a request or socket. */
export interface Caller {
  userId: string;
  sessionId: string;
}
