import { ESLint } from 'eslint';
import { expect, it } from 'vitest';

const eslint = new ESLint();

async function complaints(file, code) {
  const [{ messages }] = await eslint.lintText(code, { filePath: `frontend/src/features/${file}` });
  return messages.filter(({ ruleId }) => ruleId === 'layout/feature-order').map(({ messageId }) => messageId);
}

it.each([
  ['races/a.ts', "import '@/features/form-check/LiveSet';", []],
  ['races/live/a.ts', "import '../words';", []],
  ['form-check/a.ts', "import '@/features/races/words';", ['circle']],
  ['form-check/live/a.ts', "export * from '../../races/words';", ['circle']],
  ['account/a.ts', "void import('@/features/shell/launch');", ['circle']],
  ['novel/a.ts', 'export {};', ['unlisted']],
])('lints %s with %s', async (file, code, expected) => {
  expect(await complaints(file, code)).toEqual(expected);
});
