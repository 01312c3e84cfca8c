import path from 'node:path';

const featureOf = (file) => /[\\/]features[\\/]([^\\/]+)/.exec(file)?.[1];

/** An ESLint rule: given the features in order, each may import only those before it. */
export const featureOrder = {
  meta: {
    type: 'problem',
    schema: [{ type: 'array', items: { type: 'string' } }],
    messages: {
      unlisted: 'Give the feature "{{own}}" a place in the order in eslint.config.js.',
      circle: '"{{own}}" may not import "{{other}}". Move what they share below the features.',
    },
  },
  create(context) {
    const [order] = context.options;
    const own = featureOf(context.filename);
    if (!order.includes(own)) {
      return { Program: (node) => context.report({ node, messageId: 'unlisted', data: { own } }) };
    }
    const check = ({ source }) => {
      if (typeof source?.value !== 'string') return;
      const isRelative = source.value.startsWith('.');
      const other = featureOf(isRelative ? path.join(context.filename, '..', source.value) : source.value);
      if (order.indexOf(other) > order.indexOf(own)) {
        context.report({ node: source, messageId: 'circle', data: { own, other } });
      }
    };
    return {
      'ImportDeclaration, ImportExpression, ExportAllDeclaration, ExportNamedDeclaration': check,
    };
  },
};
