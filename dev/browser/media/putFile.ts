import type { PutFile } from '../../media/createHostedMediaStore';

/** Uses XMLHttpRequest, because fetch reports no upload progress. */
export const putFile: PutFile = async (
  url,
  { uri },
  { onProgress, signal },
) => {
  const body = await (await fetch(uri, { signal })).blob();
  return new Promise((resolve, reject) => {
    const request = new XMLHttpRequest();
    request.upload.onprogress = ({ loaded }) => onProgress(loaded / body.size);
    request.onload = () => resolve(request.status);
    request.onerror = () => reject(new Error('PUT request failed'));
    request.onabort = () => reject(new Error('PUT request was aborted'));
    signal.addEventListener('abort', () => request.abort());
    request.open('PUT', url);
    request.send(body);
  });
};
