import { DeviceEventEmitter } from 'react-native';
import { watchNetwork } from '../src/services/network';
import { openStream } from '../src/services/stream';

beforeEach(() => jest.useFakeTimers());

describe('the network watch', () => {
  const online = jest.fn();
  let stop;

  async function watch(serverUrl: string, answer: () => Promise<object>) {
    global.fetch = jest.fn(answer);
    stop = watchNetwork(serverUrl, online);
    await jest.advanceTimersByTimeAsync(100);
  }

  afterEach(() => stop());

  test("probes the company's server and nobody else", async () => {
    await watch('https://hr.test', async () => ({ ok: true }));
    const probed = new Set(fetch.mock.calls.map(([url]) => url));
    expect([...probed]).toEqual(['https://hr.test/health']);
    expect(online).toHaveBeenLastCalledWith(true);
    expect(online).not.toHaveBeenCalledWith(false);
  });

  test('is offline on a Wi-Fi that leads nowhere, until the server answers again', async () => {
    await watch('https://hr.test', () => Promise.reject(new Error('down')));
    expect(online).toHaveBeenLastCalledWith(false);
    fetch.mockResolvedValue({ ok: true });
    await jest.advanceTimersByTimeAsync(5000);
    expect(online).toHaveBeenLastCalledWith(true);
  });

  test('follows the radio alone while no server is known', async () => {
    await watch('', async () => ({ ok: true }));
    expect(online).toHaveBeenLastCalledWith(true);
    DeviceEventEmitter.emit('netInfo.networkStatusDidChange', {
      type: 'none',
      isConnected: false,
    });
    expect(online).toHaveBeenLastCalledWith(false);
    expect(fetch).not.toHaveBeenCalled();
  });
});

describe('the event stream', () => {
  const handlers = { onEvent: jest.fn(), onError: jest.fn() };
  let requests;

  class FakeRequest {
    static LOADING = 3;
    static DONE = 4;
    headers = {};
    responseText = '';
    abort = jest.fn();
    open() {}
    send = () => requests.push(this);
    setRequestHeader = (name, value) => (this.headers[name] = value);
    answer(status, text, readyState = FakeRequest.LOADING) {
      Object.assign(this, { status, readyState });
      this.responseText += text;
      this.onreadystatechange();
    }
  }

  function open() {
    requests = [];
    global.XMLHttpRequest = FakeRequest;
    const headers = { Authorization: 'Bearer abc' };
    const close = openStream(
      { url: 'https://hr.test/events', headers },
      handlers,
    );
    jest.advanceTimersByTime(0);
    return { close, request: requests[0] };
  }

  test('sends the token, and hands over an event that arrives in pieces', () => {
    const { request } = open();
    request.answer(200, 'id: 7\nevent: punch\nda');
    request.answer(200, 'ta: {"a":1}\n\n');
    expect(request.headers.Authorization).toBe('Bearer abc');
    expect(handlers.onEvent.mock.calls).toEqual([['punch', '{"a":1}', '7']]);
  });

  test.each([
    ['a stream that the server ends', 200, 'event: hello\ndata: {}\n\n'],
    ['a refusal', 401, '{"code":"other_device"}'],
  ])('reports %s once, and does not reconnect by itself', (_, status, body) => {
    const { request } = open();
    request.answer(status, body);
    request.answer(status, '', FakeRequest.DONE);
    jest.advanceTimersByTime(60_000);
    expect(handlers.onError).toHaveBeenCalledTimes(1);
    expect(requests).toHaveLength(1);
  });

  test('is silent once closed', () => {
    const { close, request } = open();
    close();
    request.answer(200, 'event: ping\ndata: {}\n\n');
    expect(request.abort).toHaveBeenCalled();
    expect(handlers.onEvent).not.toHaveBeenCalled();
    expect(handlers.onError).not.toHaveBeenCalled();
  });
});
