import { randomInt } from "node:crypto";
import { once } from "node:events";
import { connect, createServer, type Socket } from "node:net";
import getPort from "get-port";

/**
 * - `drop`: closes every connection, open or new.
 * - `refuse`: closes the open connections and stops listening.
 * - `hang`: accepts connections and forwards nothing. Those connections never recover.
 */
export type ProxyMode = "forward" | "drop" | "refuse" | "hang";

/** Returns a proxy on loopback whose `url` is `targetUrl` with the proxy's host and port. */
export async function startTcpProxy(targetUrl: string, defaultPort?: number) {
  const host = "127.0.0.1";
  const target = new URL(targetUrl);
  // Below the ephemeral range, so that no other socket is assigned the port in `refuse` mode.
  const port = await getPort({ host, port: randomInt(20_000, 32_000) });
  const sockets = new Set<Socket>();
  let mode: ProxyMode = "forward";

  function trackSocket(socket: Socket) {
    sockets.add(socket.setNoDelay());
    return socket.on("error", () => socket.destroy()).on("close", () => sockets.delete(socket));
  }

  const server = createServer((client) => {
    trackSocket(client);
    if (mode === "drop") client.resetAndDestroy();
    if (mode !== "forward") return;
    const upstream = trackSocket(connect(Number(target.port || defaultPort), target.hostname));
    client.on("close", () => upstream.end());
    upstream.on("close", () => client.end());
    client.pipe(upstream).pipe(client);
  });

  async function setMode(nextMode: ProxyMode) {
    mode = nextMode;
    for (const socket of sockets) {
      if (mode === "hang") socket.unpipe().pause();
      else if (mode !== "forward") socket.destroy();
    }
    if (mode === "refuse") server.close();
    else if (!server.listening) await once(server.listen(port, host), "listening");
  }

  await setMode("forward");
  return {
    url: Object.assign(new URL(targetUrl), { host: `${host}:${port}` }).href,
    setMode,
    close: () => setMode("refuse"),
  };
}
