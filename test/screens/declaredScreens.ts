import {readdirSync, readFileSync} from 'node:fs';

const AREAS = new URL('../../app/src/screens/', import.meta.url);

/** Each screen's name and permission. Read as text, since Node cannot load React Native. */
export const declaredScreens = readdirSync(AREAS).flatMap(area =>
  readFileSync(new URL(`${area}/routes.ts`, AREAS), 'utf8')
    .split(/^ {2}(?=\w+: \{\s*component:)/m)
    .slice(1)
    .map(declaration => ({
      name: declaration.match(/\w+/)[0],
      permission: declaration.match(/permission: '(.+?)'/)?.[1],
    })),
);
