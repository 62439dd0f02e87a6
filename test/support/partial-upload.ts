import { once } from 'node:events';
import { request } from 'node:http';

/** Sends the first half of an upload of `content`, and returns the functions that complete or abort it. */
export async function startPartialUpload(person, content) {
  const form = new FormData();
  form.append('file', new Blob([content]), 'receipt.pdf');
  const encodedForm = new Response(form);
  const body = Buffer.from(await encodedForm.arrayBuffer());
  const splitIndex = Math.floor(body.length / 2);

  const upload = request(`${person.serverUrl}/v1/files`, {
    method: 'POST',
    headers: {
      Authorization: `Bearer ${person.token}`,
      'Content-Type': encodedForm.headers.get('Content-Type'),
      Expect: '100-continue',
    },
  });
  // The interim response proves that the server has accepted the request.
  await once(upload, 'continue');
  await new Promise((resolve) => upload.write(body.subarray(0, splitIndex), resolve));

  async function endRequest(remainingBytes?) {
    const [response] = await once(upload.end(remainingBytes), 'response');
    await once(response.resume(), 'end');
    return response.statusCode;
  }

  return {
    /** Returns the response status. */
    sendRemainder: () => endRequest(body.subarray(splitIndex)),
    /** Returns the response status. */
    endWithoutRemainder: () => endRequest(),
    closeConnection: () => once(upload.destroy(), 'error'),
  };
}
