import {fileURLToPath} from 'node:url';

// This file and the built server lie at the same depth.
const fromServerRoot = (path: string) =>
  fileURLToPath(new URL(`../${path}`, import.meta.url));

export const VIEWS_FOLDER = fromServerRoot('views');
export const PUBLIC_FOLDER = fromServerRoot('public');
export const FILE_TO_TEXT_SCRIPT = fromServerRoot('scripts/fileToText.js');
export const BUILT_APP_FOLDER = fromServerRoot('../app/dist');
