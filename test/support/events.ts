import { EventSourceParserStream } from 'eventsource-parser/stream';
import { expect, onTestFinished } from 'vitest';

/** Opens a person's event stream and collects what it sends after its first `resync`. */
export async function listenAs(person, url) {
  const hangUp = new AbortController();
  onTestFinished(() => hangUp.abort());
  const response = await fetch(`${url}/events`, {
    headers: { Authorization: `Bearer ${person.token()}` },
    signal: hangUp.signal,
  });
  const stream = { changes: [], resyncs: 0, ended: false };
  const collect = new WritableStream({
    write({ event, data }) {
      if (event === 'change') stream.changes.push(JSON.parse(data));
      if (event === 'resync') stream.resyncs += 1;
    },
  });
  response.body
    .pipeThrough(new TextDecoderStream())
    .pipeThrough(new EventSourceParserStream())
    .pipeTo(collect)
    .then(
      () => (stream.ended = true),
      () => undefined,
    );
  await expect.poll(() => stream.resyncs).toBeGreaterThan(0);
  return stream;
}
