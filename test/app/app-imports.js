const APP = new URL('../../mobile/', import.meta.url).href;

/** A module hook: the app's files are ES modules that import each other with no extension. */
export function resolve(specifier, context, nextResolve) {
  const url = specifier.startsWith('.') ? new URL(specifier, context.parentURL).href : '';
  if (!url.startsWith(APP) || url.includes('/node_modules/'))
    return nextResolve(specifier, context);
  return { url: url.replace(/(\.js)?$/, '.js'), format: 'module', shortCircuit: true };
}
