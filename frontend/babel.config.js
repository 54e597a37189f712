/** A route's summary is for the OpenAPI document, which only the server makes. */
const withoutSummaries = () => ({
  visitor: {
    ObjectProperty(path) {
      if (path.node.key.name === "summary") path.remove();
    },
  },
});

module.exports = {
  presets: ["babel-preset-expo"],
  overrides: [
    {
      test: (file) => /contract.src.api/.test(file ?? ""),
      plugins: [withoutSummaries],
    },
  ],
  // Metro handles import() by itself, and Jest does not.
  env: { test: { plugins: ["@babel/plugin-transform-dynamic-import"] } },
};
