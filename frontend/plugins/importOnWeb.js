// What `import()` compiles to on the web. Expo puts all code that any two screens share in one chunk and
// loads it at start. The build takes that chunk off the page, and this loads it before any other instead.
const expoImport = require('expo/internal/async-require-module');

const sharedChunk = document.querySelector('meta[name="shared-chunk"]')?.content;

module.exports = Object.assign((id, paths, name) => {
  if (!sharedChunk) return expoImport(id, paths, name);
  try {
    return expoImport(id, null, name);
  } catch {
    return globalThis.__loadBundleAsync(sharedChunk).then(() => expoImport(id, paths, name));
  }
}, expoImport);
