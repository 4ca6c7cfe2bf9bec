import {z} from 'zod';

// Zod tries `eval` as it builds its first schema, which the page's policy forbids.
z.config({jitless: true});
