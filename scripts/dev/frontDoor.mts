// One address for Metro and the server, as the web app expects of a real gym.
import {
  createServer,
  request as httpRequest,
  type IncomingMessage,
  type Server,
  type ServerResponse,
} from "node:http";
import { connect } from "node:net";
import { pipeline, type Duplex } from "node:stream";

/** Each resolves to a port on loopback once that program is ready, so a request made during a restart waits. */
interface Targets {
  server: () => Promise<number>;
  metro: () => Promise<number>;
}

const METRO_PATHS = [
  // The app's screens. Its manifest and icons have file endings, and are the server's.
  /^\/app\/[^.?]*(\?|$)/,
  /^[^?]*\.(bundle|map)(\?|$)/,
  /^(\/app)?\/(_expo|assets|inspector|json|logs|open-stack-frame|status|symbolicate)\b/,
];

// A development build asks for its manifest at the root, with this header.
const isForMetro = ({ url = "", headers }: IncomingMessage): boolean =>
  METRO_PATHS.some((path) => path.test(url)) ||
  (url === "/" && "expo-platform" in headers);

const ignore = (): void => {};

function forward(
  request: IncomingMessage,
  response: ServerResponse,
  port: number,
): void {
  const { method, url: path, headers } = request;
  const onward = httpRequest(
    { host: "127.0.0.1", port, method, path, headers, agent: false },
    (answer) => {
      response.writeHead(answer.statusCode ?? 502, answer.headers);
      pipeline(answer, response, ignore);
    },
  );
  onward.on("error", () => response.destroy());
  request.pipe(onward);
}

/** Metro sends its reloads over WebSockets. The server has none. */
function tunnel(request: IncomingMessage, socket: Duplex, port: number): void {
  const onward = connect(port, "127.0.0.1");
  const headers = Object.entries(request.headers).map(
    ([name, value]) => `${name}: ${String(value)}\r\n`,
  );
  onward.write(`GET ${request.url} HTTP/1.1\r\n${headers.join("")}\r\n`);
  pipeline(socket, onward, socket, ignore);
}

export function createFrontDoor({ server, metro }: Targets): Server {
  return createServer((request, response) => {
    (isForMetro(request) ? metro() : server()).then(
      (port) => forward(request, response, port),
      (error: Error) => response.writeHead(502).end(error.message),
    );
  }).on("upgrade", (request, socket) => {
    socket.on("error", ignore);
    metro().then((port) => tunnel(request, socket, port), ignore);
  });
}
