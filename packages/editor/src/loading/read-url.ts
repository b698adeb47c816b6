/**
 * Unlike `fetch`, this can read the `file:` addresses of a phone's web view. It gives up on a file of
 * more than `mostBytes` with a RangeError, as soon as that is known.
 */
export function readUrl(url: string, mostBytes = Infinity): Promise<Blob> {
  return new Promise((resolve, reject) => {
    const request = new XMLHttpRequest();
    request.open('GET', url);
    request.responseType = 'blob';
    request.onprogress = ({ loaded, total }) => {
      if (Math.max(loaded, total) <= mostBytes) return;
      reject(new RangeError(`${url} is too large`));
      request.abort();
    };
    request.onloadend = () => {
      if (request.response instanceof Blob && request.status < 400) resolve(request.response);
      else reject(new Error(`Could not read ${url}`));
    };
    request.send();
  });
}
