/** Such a page holds someone's route, photos or video, and can reach no host. */
const POLICY = "default-src 'none'; script-src 'unsafe-inline'";

/** A page that only runs a script, for a phone's WebView. */
export function scriptPage(script: string): string {
  return `<!doctype html><meta charset="utf-8"><meta http-equiv="Content-Security-Policy" content="${POLICY}"><script>${script}</script>`;
}
