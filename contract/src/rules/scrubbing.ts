const IDENTIFYING: [RegExp, string][] = [
  [
    /[^\s@"'<>()]{1,64}(@|%40)[\p{L}\d-]{1,63}(\.[\p{L}\d-]{1,63})*\.\p{L}{2,24}(?![\w:/])/gu,
    "[e-mail]",
  ],
  [/[\da-f]{8}(-[\da-f]{4}){3}-[\da-f]{12}/gi, "[id]"],
  [/Bearer \S+|[\w-]{40,}/g, "[token]"],
  [/\b\d{1,3}(\.\d{1,3}){3}\b/g, "[address]"],
];

/** Takes out of a crash report whatever could point to a person. Both the app and the server run it. */
export function scrubReport(text: string): string {
  return IDENTIFYING.reduce(
    (rest, [pattern, label]) => rest.replace(pattern, label),
    text,
  );
}
