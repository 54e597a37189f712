import { expect, it } from "vitest";
import { openGym } from "./support/gym";

it("the privacy policy is a plain page that anyone can read, with the gym's name as text", async () => {
  const { desk, nobody } = await openGym();
  await desk.patch("/settings", { name: "Lift <b> & Co" });
  const { status, headers, text } = await nobody.raw("GET", "/privacy");
  expect([status, headers["content-type"]]).toEqual([
    200,
    "text/html; charset=utf-8",
  ]);
  expect(text).toContain("<h1>Lift &lt;b&gt; &amp; Co: privacy</h1>");
  expect(text).toContain("Ask to delete my account");
  expect(text).not.toContain("<script");

  const spanish = { headers: { "accept-language": "es-ES,es;q=0.9" } };
  expect(await nobody.get("/privacy", spanish)).toContain('<html lang="es">');
});
