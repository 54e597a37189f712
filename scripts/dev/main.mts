// `npm run dev`: the sample gym at one address, with the server restarting and the app reloading as files are saved.
import { once } from "node:events";
import { existsSync } from "node:fs";
import type { AddressInfo } from "node:net";
import { networkInterfaces } from "node:os";
import { parseArgs } from "node:util";
import { createFrontDoor } from "./frontDoor.mjs";
import { startMetro } from "./metro.mjs";
import { watchServer } from "./server.mjs";

if (existsSync(".env")) process.loadEnvFile(".env");
const { lan } = parseArgs({ options: { lan: { type: "boolean" } } }).values;

function networkAddress(): string {
  const outward = Object.values(networkInterfaces())
    .flat()
    .find((entry) => entry?.family === "IPv4" && !entry.internal);
  if (!outward) throw new Error("--lan needs a network, and there is none");
  return outward.address;
}

const host = lan ? networkAddress() : "127.0.0.1";
const frontDoor = createFrontDoor({
  server: () => server.port(),
  metro: () => metro.port,
});
// The sample gym's passwords are public, so other machines are let in only on request.
frontDoor.listen(Number(process.env.PORT || 8080), lan ? "0.0.0.0" : host);
await once(frontDoor, "listening");
const address = `http://${host}:${(frontDoor.address() as AddressInfo).port}`;

const server = watchServer();
const metro = startMetro(address);
process.on("exit", () => {
  server.stop();
  metro.stop();
});
for (const signal of ["SIGINT", "SIGTERM", "SIGHUP"])
  process.on(signal, () => process.exit());

await Promise.all([server.port(), metro.port]);
console.log(`The sample gym is at ${address}/app/`);
console.log(
  lan
    ? `A development build on this network can open ${address}`
    : "Add -- --lan to let a development build on this network reach it",
);
