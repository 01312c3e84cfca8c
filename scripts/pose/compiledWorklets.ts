import { createRequire } from 'node:module';
import { fileURLToPath } from 'node:url';
import { runInNewContext } from 'node:vm';

import { transformFileAsync, transformSync, type TransformOptions } from '@babel/core';
import { build } from 'esbuild';

const FRONTEND = fileURLToPath(new URL('../../frontend/', import.meta.url));

interface Worklet {
  __closure: Record<string, unknown>;
  __initData: { code: string };
}

/** Stands for react-native-worklets' own worklet, which the runtime under test supplies as a global. */
function scheduleOnRN(): void {}

/** The app's own code gets this transform, but a worklet's text does not, and Hermes shares a loop's variables. */
function refuseLoopClosures(code: string): void {
  const plugins = [['@babel/plugin-transform-block-scoping', { throwIfClosureRequired: true }]];
  transformSync(code, { cwd: FRONTEND, configFile: false, plugins });
}

type Build = 'development' | 'production';

/** Builds the module as Metro does, and runs it as the app's main runtime would. */
async function loadFrameWorklets(envName: Build): Promise<Record<string, unknown>> {
  const babel: TransformOptions = {
    cwd: FRONTEND,
    configFile: false,
    envName,
    presets: [createRequire(FRONTEND).resolve('babel-preset-expo')],
    caller: {
      name: 'metro',
      supportsStaticESM: true,
      ...{ platform: 'android', engine: 'hermes', isDev: envName === 'development' },
    },
  };
  const { outputFiles } = await build({
    entryPoints: [`${FRONTEND}src/platform/pose/phone/frameWorklets.ts`],
    bundle: true,
    write: false,
    globalName: 'exported',
    external: ['react-native-worklets'],
    logLevel: 'error',
    plugins: [
      {
        name: 'babel',
        setup: (bundler) =>
          bundler.onLoad({ filter: /\.ts$/ }, async ({ path }) => ({
            contents: (await transformFileAsync(path, babel))!.code!,
          })),
      },
    ],
  });
  const globals = { global: { Error }, require: () => ({ scheduleOnRN }) };
  return runInNewContext(`${outputFiles[0]!.text}; exported`, globals) as Record<string, unknown>;
}

/**
 * An expression that rebuilds the phone's frame worklets as the camera's runtime does: each from the text that
 * the compiler emitted, by `eval`, with copies of the values that it captured and nothing else.
 */
export async function frameWorkletsSource(envName: Build = 'production'): Promise<string> {
  const definitions: string[] = [];
  const names = new Map<unknown, string>([[scheduleOnRN, 'scheduleOnRN']]);

  function copy(value: unknown, path: string): string {
    if (value === undefined) throw new Error(`${path} was captured before it was defined.`);
    if (names.has(value)) return names.get(value)!;
    if (typeof value === 'function') {
      const { __closure, __initData } = value as Partial<Worklet>;
      if (!__initData) throw new Error(`${path} is not a worklet.`);
      refuseLoopClosures(`(${__initData.code}\n)`);
      const closure = copy(__closure, path);
      const name = `worklet${names.size}`;
      names.set(value, name);
      const code = JSON.stringify(`(${__initData.code}\n)`);
      definitions.push(
        `var ${name}Self = { __closure: ${closure} };`,
        `var ${name} = ${name}Self._recur = (0, eval)(${code}).bind(${name}Self);`,
      );
      return name;
    }
    if (typeof value === 'number') return String(value);
    if (typeof value !== 'object' || value === null) return JSON.stringify(value);
    if (Array.isArray(value)) return `[${value.map((item) => copy(item, path)).join()}]`;
    const fields = Object.entries(value).map(([key, field]) => `"${key}": ${copy(field, `${path}.${key}`)}`);
    return `{${fields.join()}}`;
  }

  const exported = copy(await loadFrameWorklets(envName), 'frameWorklets');
  return `(function () {\n${definitions.join('\n')}\nreturn ${exported};\n})()`;
}
