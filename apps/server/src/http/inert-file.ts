/** Whatever a file holds, a browser that is sent to it must not run it. */
export const INERT_FILE_HEADERS = {
  'content-type': 'application/octet-stream',
  'content-disposition': 'attachment',
  'content-security-policy': "sandbox; default-src 'none'",
};
