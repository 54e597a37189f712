import type { Files } from "./files";

function element<K extends keyof HTMLElementTagNameMap>(
  tag: K,
  props: Partial<HTMLElementTagNameMap[K]>,
): HTMLElementTagNameMap[K] {
  return Object.assign(document.createElement(tag), props);
}

export const files: Files = {
  pick: async () => {
    const input = element("input", {
      type: "file",
      accept: ".csv,.tsv,.txt,.xlsx,text/csv",
    });
    await new Promise((resolve) => {
      input.onchange = input.oncancel = resolve;
      input.click();
    });
    const file = input.files?.[0];
    return file
      ? { name: file.name, bytes: new Uint8Array(await file.arrayBuffer()) }
      : null;
  },
  save: async (name, type, text) => {
    const href = URL.createObjectURL(new Blob([text], { type }));
    element("a", { href, download: name }).click();
    URL.revokeObjectURL(href);
  },
  // index.html hides everything but #printed on paper.
  print: async (html) => {
    const page = document.body.appendChild(
      element("div", { id: "printed", innerHTML: html }),
    );
    addEventListener("afterprint", () => page.remove(), { once: true });
    print();
  },
  shareText:
    "share" in navigator ? (text) => navigator.share({ text }) : undefined,
};
