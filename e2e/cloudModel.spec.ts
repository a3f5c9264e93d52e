import { expect, test } from '@playwright/test';
import { once } from 'node:events';
import { createServer } from 'node:http';
import { text } from 'node:stream/consumers';
import { createCloudModel } from '../src/extraction/cloudModel';
import { EXTRACTION_INSTRUCTION } from '../src/extraction/domain/aiRules';
import { createNameAssistant } from '../src/extraction/domain/createNameAssistant';

// Runs here because Jest's Expo preset replaces fetch.
const answer = (content) =>
  JSON.stringify({ choices: [{ message: { content } }] });

for (const [reply, status, body, name] of [
  ['a name', 200, answer('Minji'), 'Minji'],
  ['an invented name', 200, answer('Minsu')],
  ['malformed', 200, '<html>'],
  ['401', 401, answer('Minji')],
  ['429', 429, answer('Minji')],
  ['503', 503, answer('Minji')],
  ['a dropped connection', 0],
  ['too slow'],
]) {
  test(`the cloud's reply is ${reply}`, async () => {
    const requests = [];
    const verdicts = [];
    const server = createServer(async (request, response) => {
      requests.push([
        request.method,
        request.url,
        request.headers.authorization,
        JSON.parse(await text(request)),
      ]);
      if (status) response.writeHead(status).end(body);
      else if (status === 0) response.destroy();
    }).listen(0, '127.0.0.1');
    await once(server, 'listening');
    const cloud = createCloudModel(
      {
        endpoint: `http://127.0.0.1:${server.address().port}/chat`,
        model: 'm',
      },
      async () => 'k',
      async (...verdict) => void verdicts.push(verdict),
    );

    const found = await createNameAssistant(
      async () => 'cloud',
      null,
      cloud,
    )('ADA#2 Minji', new AbortController().signal);
    server.close();

    expect(found).toEqual({
      found: name ? { name, method: 'cloud_ai' } : null,
      ai: status === 0 ? 'cloudUnavailable' : 'idle',
    });
    expect(verdicts).toEqual(
      [200, 401].includes(status) ? [['k', status === 401]] : [],
    );
    const messages = [
      { role: 'system', content: EXTRACTION_INSTRUCTION },
      { role: 'user', content: 'ADA#2 Minji' },
    ];
    expect(requests).toEqual([
      ['POST', '/chat', 'Bearer k', { model: 'm', messages }],
    ]);
  });
}
