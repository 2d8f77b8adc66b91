// Stands in for the native half of XMLHttpRequest, with each platform's own arguments, over real HTTP.

const BOUNDARY = 'stand-in-boundary';

/** Like the native modules, it passes on each part's headers as React Native's FormData wrote them. */
function multipart(parts, disk) {
  const chunks = parts.flatMap(({ headers, string, uri }) => [
    `--${BOUNDARY}\r\n`,
    ...[...new Headers(headers)].map(
      ([name, value]) => `${name}: ${value}\r\n`,
    ),
    '\r\n',
    string ?? disk.get(uri.replace('file://', '')),
    '\r\n',
  ]);
  return new Blob([...chunks, `--${BOUNDARY}--\r\n`]);
}

export function networking({ platform, emit, disk, stopped }) {
  const open = new Map();
  let lastId = 0;

  async function send(
    id,
    { method, url, data, incrementalUpdates, ...request },
  ) {
    const abort = new AbortController();
    open.set(id, abort);
    const headers = new Headers(request.headers);
    if (data.formData)
      headers.set('content-type', `multipart/form-data; boundary=${BOUNDARY}`);
    const body = data.formData ? multipart(data.formData, disk) : data.string;
    try {
      const response = await fetch(url, {
        method,
        headers,
        body,
        signal: abort.signal,
      });
      const { status } = response;
      emit('didReceiveNetworkResponse', [
        id,
        status,
        Object.fromEntries(response.headers),
        url,
      ]);
      if (request.responseType === 'blob') {
        const { size } = await response.blob();
        emit('didReceiveNetworkData', [
          id,
          { blobId: `${id}`, offset: 0, size },
        ]);
      } else if (incrementalUpdates && response.body) {
        for await (const text of response.body.pipeThrough(
          new TextDecoderStream(),
        ))
          emit('didReceiveNetworkIncrementalData', [id, text, 0, -1]);
      } else {
        emit('didReceiveNetworkData', [id, await response.text()]);
      }
      emit('didCompleteNetworkResponse', [id, null, false]);
    } catch (error) {
      if (!abort.signal.aborted)
        emit('didCompleteNetworkResponse', [id, error.message, false]);
    }
  }

  stopped.addEventListener('abort', () =>
    open.forEach(request => request.abort()),
  );
  const sendRequest = {
    android: (
      method,
      url,
      id,
      headers,
      data,
      responseType,
      incrementalUpdates,
    ) =>
      void send(id, {
        method,
        url,
        headers,
        data,
        responseType,
        incrementalUpdates,
      }),
    ios(request, tellId) {
      tellId(++lastId);
      void send(lastId, request);
    },
  };
  return {
    sendRequest: sendRequest[platform],
    abortRequest: id => open.get(id)?.abort(),
  };
}
