import babel from '@babel/core';
import globals from 'globals';

const words = (text: string) => text.trim().split(/\s+/);

const NOT_IN_HERMES = words('Atomics SharedArrayBuffer FinalizationRegistry');

const PROVIDED = new Set([
  ...Object.keys(globals.es2022).filter(name => !NOT_IN_HERMES.includes(name)),
  // By Hermes, beyond the language.
  ...words(`HermesInternal TextEncoder atob btoa Intl.Collator
    Intl.DateTimeFormat Intl.NumberFormat Intl.getCanonicalLocales`),
  // By React Native.
  ...words(`AbortController AbortSignal Blob ErrorUtils Event EventTarget File
    FileReader FormData Headers Request Response URL URLSearchParams WebSocket
    XMLHttpRequest alert cancelAnimationFrame cancelIdleCallback clearImmediate
    clearInterval clearTimeout console fetch global navigator performance process
    queueMicrotask requestAnimationFrame requestIdleCallback self setImmediate
    setInterval setTimeout window`),
  // By src/device/phone/polyfills.ts.
  ...words('structuredClone crypto crypto.getRandomValues Intl.PluralRules'),
]);

/** Only these can pass a test in Node or Chromium and then fail on a phone. */
const ELSEWHERE = {...globals.builtin, ...globals.browser, ...globals.node};
const PARTLY_PROVIDED = ['Intl', 'crypto'];

/** The globals that a module uses, a phone lacks, and no `typeof` asks about. */
export const missingGlobals = (code: string) => {
  const used = new Set<string>();
  const checked = new Set<string>();
  const ast = babel.parseSync(code, {configFile: false, sourceType: 'script'});

  babel.traverse(ast, {
    ReferencedIdentifier(path) {
      const {name} = path.node;
      if (!Object.hasOwn(ELSEWHERE, name) || path.scope.getBinding(name))
        return;

      const member =
        PARTLY_PROVIDED.includes(name) && path.parent.property?.name;
      const {parentPath} = member ? path.parentPath : path;
      const isCheck = parentPath.isUnaryExpression({operator: 'typeof'});
      (isCheck ? checked : used).add(member ? `${name}.${member}` : name);
    },
  });
  return [...used].filter(name => !PROVIDED.has(name) && !checked.has(name));
};
