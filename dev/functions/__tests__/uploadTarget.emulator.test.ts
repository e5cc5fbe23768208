import { once } from 'node:events';
import { request } from 'node:http';
import { json } from 'node:stream/consumers';

import { getFunctionsUrl } from '../../endpoints';
import { TEST_ADDRESS } from '../../testing/testAddress';
import { TestClient } from '../../testing/TestClient';

test('the upload target is on the host by which the phone reached the function', async () => {
  const functionsUrl = getFunctionsUrl(TEST_ADDRESS);
  const client = new TestClient(functionsUrl);
  const headers = {
    Host: 'laptop.test:8084',
    'Content-Type': 'application/json',
    'X-Device-Id': client.deviceId,
  };

  // Unlike `fetch`, `request` sends the Host header that it is given.
  const call = request(`${functionsUrl}/createUpload`, { method: 'POST', headers });
  const [response] = await once(call.end(JSON.stringify(client.createRequest())), 'response');

  const { target } = await json(response);
  expect(new URL(target.url).hostname).toBe('laptop.test');
});
