/** LiteRT writes dozens of notices to standard error for each model that it loads. */
export function printRuntimeErrors(line: string): void {
  if (!/^(INFO|WARNING):/.test(line)) console.error(line);
}
