/** Unlike `fetch`, this can read the `file:` addresses of a phone's web view. */
export function readUrl(url: string): Promise<Blob> {
  return new Promise((resolve, reject) => {
    const request = new XMLHttpRequest();
    request.open('GET', url);
    request.responseType = 'blob';
    request.onloadend = () => {
      if (request.response instanceof Blob && request.status < 400) resolve(request.response);
      else reject(new Error(`Could not read ${url}`));
    };
    request.send();
  });
}
