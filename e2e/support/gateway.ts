import { once } from "node:events";
import { createServer, request as forward } from "node:http";
import type { AddressInfo } from "node:net";
import { buffer } from "node:stream/consumers";

/** A proxy before the server, which a test can cut, or make lose an answer after the server has acted. */
export async function startGateway(serverUrl: string) {
  const state = {
    cut: false,
    /** Sees each call that the server has answered, and says what becomes of the answer. */
    onAnswer: (_path: string, _body: string): "pass" | "drop" | "502" | Promise<"pass"> => "pass",
  };
  const gateway = createServer(async (request, response) => {
    if (state.cut) return request.socket.destroy();
    const { url = "/", method, headers } = request;
    try {
      const body = await buffer(request);
      const [answer] = await once(forward(serverUrl + url, { method, headers }).end(body), "response");
      const content = await buffer(answer);
      const fate = await state.onAnswer(url, String(body));
      if (fate === "pass") response.writeHead(answer.statusCode, answer.headers).end(content);
      else if (fate === "502") response.writeHead(502).end("Bad gateway");
      else request.socket.destroy();
    } catch {
      request.socket.destroy();
    }
  }).listen(0, "127.0.0.1");
  await once(gateway.unref(), "listening");
  return Object.assign(state, { url: `http://127.0.0.1:${(gateway.address() as AddressInfo).port}` });
}
