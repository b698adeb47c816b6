/** The check is for phones. */
export const CheckRow = (): null => null;
